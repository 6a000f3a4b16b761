import { RECORD_TYPES, type RecordOf, type RecordType } from './recordTypes';

/**
 * Returns the version to keep. `null` is a tombstone, which always wins; `stored` is undefined for a new id.
 * The device and the server both apply this rule.
 */
export function resolveConflict<Type extends RecordType>(
  type: Type,
  stored: RecordOf<Type> | null | undefined,
  incoming: RecordOf<Type> | null,
): RecordOf<Type> | null {
  if (stored === null || incoming === null) return null;
  if (stored === undefined) return incoming;
  return RECORD_TYPES[type].merge?.(stored, incoming) ?? incoming;
}
