/** Control characters, zero-width spaces, direction overrides and lone surrogates. Emoji keep their joiners. */
const INVISIBLE_CHARACTERS =
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\u3164\ud800-\udfff]/gu;

/** Returns a typed or pasted name as one trimmed line in Unicode form NFC. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
}
