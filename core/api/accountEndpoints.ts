import { emptySchema, type EndpointTable } from './endpointDefinition';

export const ACCOUNT_ENDPOINTS = {
  deleteAccount: { input: emptySchema, output: emptySchema },
} satisfies EndpointTable;
