import { useScreenSize } from './useScreenSize';

/** Between a phone's short side and its long side. */
const BREAKPOINT = 480;

/** True on a phone in landscape, where fixed bars would leave the content no room. */
export function useIsShortScreen(): boolean {
  const { width, height } = useScreenSize();
  // A browser subtracts the keyboard from `height`, which can leave a portrait window wider than it is high.
  return width >= BREAKPOINT && height < BREAKPOINT;
}
