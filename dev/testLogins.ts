export const TEST_PASSWORD = 'hopcade-dev';

export const TEST_LOGINS = [
  { email: 'mia@hopcade.test', nickname: 'Mia' },
  { email: 'leo@hopcade.test', nickname: 'Leo' },
] as const;
