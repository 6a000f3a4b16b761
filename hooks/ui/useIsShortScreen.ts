import { useScreenSize } from './useScreenSize';

const MIN_REGULAR_HEIGHT = 480;

/** True on a phone in landscape, where fixed bars would leave the content no room. */
export function useIsShortScreen(): boolean {
  const { width, height } = useScreenSize();
  return width > height && height < MIN_REGULAR_HEIGHT;
}
