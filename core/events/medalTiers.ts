import { MEDAL_TIERS, type MedalTier, type OfficialEvent } from '@/core/schemas/event';

/** Returns the highest tier that `count` earns. */
export function getReachedTier({ tiers }: OfficialEvent, count: number): MedalTier | undefined {
  return MEDAL_TIERS.filter((tier) => count >= tiers[tier]).at(-1);
}

export function getNextTier({ tiers }: OfficialEvent, count: number): MedalTier | undefined {
  return MEDAL_TIERS.find((tier) => count < tiers[tier]);
}

export function includesTier(wonTier: MedalTier | undefined, tier: MedalTier): boolean {
  return wonTier !== undefined && MEDAL_TIERS.indexOf(wonTier) >= MEDAL_TIERS.indexOf(tier);
}
