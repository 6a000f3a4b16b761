/** A phone has no document. */
export function setDocumentLanguage(_language: string): void {}
