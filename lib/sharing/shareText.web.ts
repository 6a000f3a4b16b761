import { copyText } from './copyText';

/** Most desktop browsers have no share sheet, so the text goes to the clipboard there. */
export async function shareText(message: string): Promise<void> {
  if (!navigator.share) return copyText(message);
  try {
    await navigator.share({ text: message });
  } catch (error) {
    const isDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!isDismissed) await copyText(message);
  }
}
