import { ABBREVIATIONS, EQUIVALENT_WORDS, STOP_WORDS } from './vocabulary';

const MAX_STEM_LENGTH = 6;
const MAX_CACHED_STEM_COUNT = 200_000;
const MIN_SLUG_WORD_COUNT = 3;

const ABBREVIATED_PHRASE_PATTERN = new RegExp(Object.keys(ABBREVIATIONS).join('|'), 'g');

const stemsByWord = new Map<string, string>();

function computeStem(word: string): string {
  if (STOP_WORDS.has(word)) return '';
  if (/\d/.test(word)) return word;
  const singular = word.length > 3 ? word.replace(/ies$/, 'y').replace(/([^su])s$/, '$1') : word;
  const canonicalWord = EQUIVALENT_WORDS.get(word) ?? EQUIVALENT_WORDS.get(singular) ?? singular;
  // As in Porter's algorithm, a short syllable keeps its "e": "voted" matches "vote", and "cape" does not match "cap".
  const shortSyllable = /^([^aeiou][aeiou][^aeiouwxy])(?:ing|ed|e)$/.exec(canonicalWord)?.[1];
  if (shortSyllable) return `${shortSyllable}e`;
  return canonicalWord
    .replace(/^(.{3,}?)(?:ing|ed|e)$/, '$1')
    .replace(/([^aeiouls])\1$/, '$1')
    .replace(/y$/, 'i')
    .slice(0, MAX_STEM_LENGTH);
}

function getStem(word: string): string {
  let stem = stemsByWord.get(word);
  if (stem === undefined) {
    if (stemsByWord.size === MAX_CACHED_STEM_COUNT) stemsByWord.clear();
    stem = computeStem(word);
    stemsByWord.set(word, stem);
  }
  return stem;
}

/** Returns the stems of the content words of English `text`, in order. */
export function extractStems(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    // Removes diacritics, the dots inside "A.I." and the commas inside "5,000".
    .replace(/[\u0300-\u036f]|\.(?<=\b[A-Z]\.)(?=[A-Z]\b)|,(?<=\d,)(?=\d{3})/g, '')
    .replace(/\bUS\b/g, 'USA')
    .toLowerCase()
    .replace(ABBREVIATED_PHRASE_PATTERN, (phrase) => ABBREVIATIONS[phrase]!);
  const words = plainText.match(/\p{L}{2,}|\d+(?:\.\d+)?/gu) ?? [];
  return words.map(getStem).filter((stem) => stem !== '');
}

export function listPathSegments(url: string): string[] {
  return url.split(/[?#]/, 1)[0]!.split('/').slice(3);
}

/** Returns the words that the path of `url` has for a title, which often complete a short headline; '' when it has none. */
export function extractSlug(url: string): string {
  const longestWords = listPathSegments(url)
    .map((segment) => segment.split(/[-_.+]/).filter((word) => /^[a-z]{1,19}$/.test(word)))
    .reduce((longest, words) => (words.length > longest.length ? words : longest), []);
  return longestWords.length >= MIN_SLUG_WORD_COUNT ? longestWords.join(' ') : '';
}
