import {
  CommonActions,
  getStateFromPath,
  type LinkingOptions,
  useNavigation,
} from '@react-navigation/native';
import { createURL, getInitialURL } from 'expo-linking';
import { useEffect } from 'react';

import { type AppParamList, AUTH_ROUTES, ONBOARDING_ROUTES, STACK_ROUTES, TAB_ROUTES } from './routes';

let lastLinkState: ReturnType<typeof getStateFromPath>;
let isLinkDeferred = false;

function getPaths(routes: Record<string, { path: string }>): Record<string, string> {
  return Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));
}

/** Keeps the last value of each query parameter. Screens expect a string, and a repeated one parses as an array. */
function removeRepeatedParameters(path: string): string {
  return path.replace(
    /\?[^#]*/,
    (query) => `?${new URLSearchParams(Object.fromEntries(new URLSearchParams(query)))}`,
  );
}

export const LINKING: LinkingOptions<AppParamList> = {
  prefixes: [createURL('')],
  // The default gives up after 150 ms, which loses the link on a slow cold start.
  getInitialURL,
  config: {
    // A linked screen opens over the tabs, so its back button leads to Home.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: getPaths(TAB_ROUTES) },
      ...getPaths({ ...AUTH_ROUTES, ...ONBOARDING_ROUTES, ...STACK_ROUTES }),
    },
  },
  getStateFromPath(path, config) {
    const state = getStateFromPath(removeRepeatedParameters(path), config);
    if (state?.routes.every(({ name }) => name === 'Tabs' || name in STACK_ROUTES)) lastLinkState = state;
    return state;
  },
};

/** Opens a link that arrived during sign-in or onboarding, once `canOpenLink` becomes true. */
export function useDeferredLink(canOpenLink: boolean): void {
  const navigation = useNavigation();

  useEffect(() => {
    if (canOpenLink && isLinkDeferred && lastLinkState)
      navigation.dispatch(CommonActions.reset(lastLinkState));
    isLinkDeferred = !canOpenLink;
    return () => {
      if (canOpenLink) lastLinkState = undefined;
    };
  }, [canOpenLink, navigation]);
}
