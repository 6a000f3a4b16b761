const NICKNAMES = [
  'Skipper Sam',
  '跳跳糖',
  'Amara',
  'Double Dutch Dad',
  'Noor',
  '风火轮小王',
  'Kenji',
  'Grandma Rosa',
  'Priya',
  'Turbo Tomás',
  'Ingrid',
  '晨练的阿芳',
  'Kwame',
  'Melon Ninja',
  'Yara',
  'Hopscotch Hana',
  'Mateus',
  '小橙子',
  'Freya',
  'Couch Escapee',
];

/** They have profiles and sessions, and cannot sign in. */
export const SAMPLE_PLAYERS = NICKNAMES.map((nickname, index) => ({ userId: `sample-${index}`, nickname }));
