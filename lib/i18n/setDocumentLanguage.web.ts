/** Selects the screen reader's voice and the regional forms of Han glyphs. */
export function setDocumentLanguage(language: string): void {
  document.documentElement.lang = language;
}
