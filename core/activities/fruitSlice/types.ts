export const FRUIT_KINDS = [
  'watermelon',
  'orange',
  'apple',
  'lemon',
  'plum',
  'strawberry',
  'pineapple',
  'dragonFruit',
];
