/** Three tiers of four stages, in playing order. A stage id is a session's `variant`. */
export const PARTY_TIERS = [
  ['1-1', '1-2', '1-3', '1-4'],
  ['2-1', '2-2', '2-3', '2-4'],
  ['3-1', '3-2', '3-3', '3-4'],
] as const;

export type StageId = (typeof PARTY_TIERS)[number][number];

export const STAGE_IDS: readonly StageId[] = PARTY_TIERS.flat();

export function isStageId(value: string): value is StageId {
  return STAGE_IDS.some((stageId) => stageId === value);
}

export function getNextStageId(stageId: StageId): StageId | undefined {
  return STAGE_IDS[STAGE_IDS.indexOf(stageId) + 1];
}
