import { normalizeText } from '@/core/input/normalizeText';
import { TEAM_NAME_LENGTH_RANGE } from '@/core/teams/team';

const IGNORED_CHARACTERS = /[\u0300-\u036f]|\ufe0f|[\s\p{P}]/gu;

/** Folds case, width and accents, and drops spaces and punctuation. */
export function getSearchKey(text: string): string {
  const key = normalizeText(text).normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTERS, '');
  // Compatibility decomposition expands some characters to as many as 18.
  return [...key.normalize('NFC')].slice(0, TEAM_NAME_LENGTH_RANGE.maximum).join('');
}

/** The term that matches only a whole name. No key contains its quotation marks. */
export function getExactTerm(key: string): string {
  return `"${key}"`;
}

/** Returns every substring of the name's key, since Chinese names have no word boundaries. */
export function getSearchTerms(name: string): string[] {
  const key = getSearchKey(name);
  const characters = [...key];
  const substrings = characters.flatMap((_, startIndex) =>
    characters
      .slice(startIndex)
      .map((_, offset) => characters.slice(startIndex, startIndex + offset + 1).join('')),
  );
  return [getExactTerm(key), ...new Set(substrings)];
}
