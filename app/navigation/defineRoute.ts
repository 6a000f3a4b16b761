import type { ComponentType } from 'react';

import type { IconName } from '@/components/ui/Icon';
import type { ScreenProps } from '@/types/navigation';

import { createLazyScreen } from './createLazyScreen';

type RouteParams = object | undefined;
type ScreenLoader<Params extends RouteParams> = () => Promise<ComponentType<ScreenProps<Params>>>;

export interface Route<Params extends RouteParams> {
  /** The URL pattern on web and after `hopcade://`. Parameters parsed from a URL are strings. */
  path: string;
  component: ComponentType<ScreenProps<Params>>;
}

export type ParamList<Routes> = {
  [Name in keyof Routes]: Routes[Name] extends Route<infer Params> ? Params : never;
};

export function defineRoute<Params extends RouteParams = undefined>(
  path: string,
  loadScreen: ScreenLoader<Params>,
): Route<Params> {
  return { path, component: createLazyScreen(loadScreen) };
}

/** The tab's label is the translation `common.tabs.<lower-case route name>`. */
export function defineTab<Params extends RouteParams = undefined>(
  path: string,
  icon: IconName,
  loadScreen: ScreenLoader<Params>,
): Route<Params> & { icon: IconName } {
  return { ...defineRoute(path, loadScreen), icon };
}
