import { startWebApp } from './startWebApp';

/** Starts the app, unless `E2E_BASE_URL` names a running one, such as that of `npm run dev`. */
export default async function setUpTests(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.E2E_BASE_URL) return undefined;
  const { baseUrl, stop } = await startWebApp();
  // Workers inherit the environment and evaluate the configuration again.
  process.env.E2E_BASE_URL = baseUrl;
  return stop;
}
