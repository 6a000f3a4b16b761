/** Formats whole seconds as `m:ss`, or as `h:mm:ss` from one hour. */
export function formatClock(totalSec: number): string {
  const padDigits = (value: number): string => String(value).padStart(2, '0');
  const wholeSec = Math.max(0, Math.floor(totalSec));
  const [hours, minutes] = [Math.floor(wholeSec / 3600), Math.floor(wholeSec / 60) % 60];
  return `${hours > 0 ? `${hours}:${padDigits(minutes)}` : minutes}:${padDigits(wholeSec % 60)}`;
}
