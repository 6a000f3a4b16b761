import type { z } from 'zod';

import { ACCOUNT_ENDPOINTS } from './accountEndpoints';
import { ARENA_ENDPOINTS } from './arenaEndpoints';
import { CONTENT_ENDPOINTS } from './contentEndpoints';
import { EVENT_ENDPOINTS } from './eventEndpoints';
import { FRIEND_ENDPOINTS } from './friendEndpoints';
import { LEADERBOARD_ENDPOINTS } from './leaderboardEndpoints';
import { MEMBERSHIP_ENDPOINTS } from './membershipEndpoints';
import { PK_ENDPOINTS } from './pkEndpoints';
import { SIGN_IN_ENDPOINTS } from './signInEndpoints';
import { SYNC_ENDPOINTS } from './syncEndpoints';
import { TEAM_ENDPOINTS } from './teamEndpoints';

/** Each key is the name of one callable function. */
export const ENDPOINTS = {
  ...SIGN_IN_ENDPOINTS,
  ...ACCOUNT_ENDPOINTS,
  ...SYNC_ENDPOINTS,
  ...MEMBERSHIP_ENDPOINTS,
  ...CONTENT_ENDPOINTS,
  ...EVENT_ENDPOINTS,
  ...LEADERBOARD_ENDPOINTS,
  ...FRIEND_ENDPOINTS,
  ...PK_ENDPOINTS,
  ...ARENA_ENDPOINTS,
  ...TEAM_ENDPOINTS,
};

export type Endpoints = typeof ENDPOINTS;
export type EndpointName = keyof Endpoints;
export type EndpointInput<Name extends EndpointName> = z.input<Endpoints[Name]['input']>;
export type ParsedEndpointInput<Name extends EndpointName> = z.output<Endpoints[Name]['input']>;
export type EndpointOutput<Name extends EndpointName> = z.output<Endpoints[Name]['output']>;

export const ENDPOINT_NAMES = Object.keys(ENDPOINTS) as EndpointName[];
