import { splitSearchWords } from '@elsesaid/domain';

const MAX_KEY_LENGTH = 6;

/** The stored key that selects every story with a word that starts with `word`. */
export const createSearchKey = (word: string) => [...word].slice(0, MAX_KEY_LENGTH).join('');

// Joining abbreviations and apostrophes makes "US" find "U.S." and "oneill" find "O'Neill".
const removeInnerPunctuation = (text: string) => text.replace(/(?<=\p{L})[.'’](?=\p{L})/gu, '');

export function listSearchTerms(texts: string[]): { searchWords: string[]; searchKeys: string[] } {
  const text = texts.join(' ');
  const searchWords = [...new Set(splitSearchWords(`${text} ${removeInnerPunctuation(text)}`))];
  const prefixes = searchWords.flatMap((word) =>
    [...createSearchKey(word)].map((_, index, characters) => characters.slice(0, index + 1).join('')),
  );
  return { searchWords, searchKeys: [...new Set(prefixes)] };
}
