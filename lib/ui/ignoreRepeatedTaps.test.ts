import { expect, test, vi } from 'vitest';

const createTouch = (timestamp, pageX = 100) => ({ nativeEvent: { pageX, pageY: 100, timestamp } });
const createClick = (timeStamp, detail) => ({ timeStamp, nativeEvent: { pageX: 100, pageY: 100, detail } });
const SCREEN_READER_ACTIVATION = { timeStamp: 0, nativeEvent: {} };

test.each([
  ['a double tap', [createTouch(0), createTouch(150, 110)], [0]],
  ['two slow taps', [createTouch(0), createTouch(300)], [0, 1]],
  ['two quick taps at different positions', [createTouch(0), createTouch(150, 150)], [0, 1]],
  ['continuous tapping', [0, 200, 400, 600].map((timeMs) => createTouch(timeMs)), [0, 2]],
  ['a double click', [createClick(0, 1), createClick(150, 2)], [0]],
  ['two single clicks', [createClick(0, 1), createClick(150, 1)], [0, 1]],
  ['two key presses', [{ timeStamp: 0 }, { timeStamp: 1 }], [0, 1]],
  ['two screen reader activations', [SCREEN_READER_ACTIVATION, SCREEN_READER_ACTIVATION], [0, 1]],
])('filters %s across controls', async (_name, events, expectedIndexes) => {
  vi.resetModules();
  const { ignoreRepeatedTaps } = await import('./ignoreRepeatedTaps');
  const pressedIndexes = [];
  events.forEach((event, index) => ignoreRepeatedTaps(() => pressedIndexes.push(index))(event));
  expect(pressedIndexes).toEqual(expectedIndexes);
});
