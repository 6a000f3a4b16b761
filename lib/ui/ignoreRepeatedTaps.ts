import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;
const DOUBLE_TAP_RADIUS = 32;

type PressHandler = (event: GestureResponderEvent) => void;

let previousTap: { pageX: number; pageY: number; timeMs: number } | undefined;

/** Uses the time of the touch, because the first tap's work can delay the handler of the second. */
function acceptTap({ nativeEvent, timeStamp }: GestureResponderEvent): boolean {
  const { pageX, pageY, timestamp: timeMs = timeStamp } = nativeEvent;
  // A browser counts consecutive clicks in `detail`.
  const isSingleClick = 'detail' in nativeEvent && Number(nativeEvent.detail) < 2;
  const isRepeated =
    previousTap !== undefined &&
    !isSingleClick &&
    timeMs - previousTap.timeMs < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) < DOUBLE_TAP_RADIUS;
  if (!isRepeated) previousTap = { pageX, pageY, timeMs };
  return !isRepeated;
}

/**
 * Wraps `onPress` to drop the second tap of a double tap. All handlers share the previous tap, because the
 * second often lands on whatever the first has opened. A key press has no `nativeEvent` and always passes.
 */
export function ignoreRepeatedTaps(onPress: PressHandler): PressHandler {
  return (event) => {
    if (!event?.nativeEvent || acceptTap(event)) onPress(event);
  };
}
