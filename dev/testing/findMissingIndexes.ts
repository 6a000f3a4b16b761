import { isDeepStrictEqual } from 'node:util';

import indexFile from '../../firestore.indexes.json';
import { getEmulatorProjectUrl } from './getEmulatorProjectUrl';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

interface FieldOverride {
  collectionGroup: string;
  fieldPath: string;
  indexes: (Omit<IndexField, 'fieldPath'> & { queryScope: string })[];
}

interface UsageReport {
  index: Omit<Index, 'collectionGroup'> & { name: string };
}

const DECLARED_INDEXES: Index[] = [
  ...indexFile.indexes,
  ...(indexFile.fieldOverrides as FieldOverride[]).flatMap(({ collectionGroup, fieldPath, indexes }) =>
    indexes.map(({ queryScope, ...mode }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, ...mode }],
    })),
  ),
];

/** A declaration omits the trailing `__name__` field where it has the direction of the field before it. */
function toDeclaration({ index: { name, queryScope, fields } }: UsageReport): Index {
  const [lastField, nameField] = fields.slice(-2);
  const isNameImplied = nameField?.order === (lastField.order ?? 'ASCENDING');
  const [collectionGroup] = name.split('/').slice(-3);
  return { collectionGroup, queryScope, fields: isNameImplied ? fields.slice(0, -1) : fields };
}

/**
 * Returns the indexes that queries in `projectId` used and firestore.indexes.json lacks; the emulator
 * enforces none. One with a single field belongs in that file's `fieldOverrides`.
 */
export async function findMissingIndexes(projectId: string): Promise<Index[]> {
  const projectUrl = getEmulatorProjectUrl(projectId);
  const response = await fetch(`${projectUrl}:indexUsage?database=projects/${projectId}/databases/(default)`);
  if (!response.ok) throw new Error(`indexUsage returned HTTP ${response.status}: ${await response.text()}`);
  const { reports = [] } = (await response.json()) as { reports?: UsageReport[] };
  return reports
    .map(toDeclaration)
    .filter((usedIndex) => !DECLARED_INDEXES.some((index) => isDeepStrictEqual(index, usedIndex)));
}
