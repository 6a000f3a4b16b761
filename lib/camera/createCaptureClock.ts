const OFFSET_WINDOW_FRAME_COUNT = 90;
/** A frame that seems later than this follows a suspension in which only one of the clocks ran. */
const MAX_DELAY_MS = 5000;
const MIN_FRAME_INTERVAL_MS = 1;

/**
 * Returns a function that maps a camera's timestamps, whose origin is unspecified, to the clock of
 * `arrivalMs`. The least delayed recent frame gives the offset between the clocks, so that frames
 * keep the sensor's spacing however late a busy thread receives them. Results strictly increase.
 */
export function createCaptureClock(): (sensorTimestampMs: number, arrivalMs: number) => number {
  let offsetsMs: number[] = [];
  let previousSensorTimestampMs = -Infinity;
  let captureTimeMs = -Infinity;

  return (sensorTimestampMs, arrivalMs) => {
    const offsetMs = arrivalMs - sensorTimestampMs;
    const hasClockJumped =
      sensorTimestampMs < previousSensorTimestampMs || offsetMs - Math.min(...offsetsMs) > MAX_DELAY_MS;
    if (hasClockJumped) offsetsMs = [];
    previousSensorTimestampMs = sensorTimestampMs;
    offsetsMs.push(offsetMs);
    if (offsetsMs.length > OFFSET_WINDOW_FRAME_COUNT) offsetsMs.shift();
    captureTimeMs = Math.max(
      sensorTimestampMs + Math.min(...offsetsMs),
      captureTimeMs + MIN_FRAME_INTERVAL_MS,
    );
    return captureTimeMs;
  };
}
