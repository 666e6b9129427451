import { splitSearchWords } from '@elsesaid/domain';

/** True when each word of `searchText` starts a word of `texts`. */
export function matchesSearch(searchText: string, texts: string[]): boolean {
  const words = splitSearchWords(texts.join(' '));
  return splitSearchWords(searchText).every((searchWord) => words.some((word) => word.startsWith(searchWord)));
}
