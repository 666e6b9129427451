import { stemmer } from 'stemmer';
import type { PartOfSpeech } from 'wink-nlp';
import { parseNumber } from './amounts';
import { SYNONYM_GROUPS } from './synonymGroups';

const CONTENT_PARTS_OF_SPEECH = new Set<PartOfSpeech>(['NOUN', 'PROPN', 'VERB', 'ADJ', 'ADV', 'NUM', 'X']);

/** Lemmas that say little about which fact a sentence states. */
const FILLER_LEMMAS = new Set(
  `say tell add note state announce declare accord report statement write speak be have do get go make take come give put
  also however still just even now then very so too more most much many other such own same well really already only yet
  here there when where why how back up out over about nearly almost around roughly least several not never as ago later
  mr mr. mrs mrs. ms ms. dr dr. thing way include one monday tuesday wednesday thursday friday saturday sunday today
  yesterday morning afternoon evening night meanwhile percent pct per cent`.split(/\s+/),
);

const groupTermByStem = new Map(
  SYNONYM_GROUPS.flatMap((group) => {
    const stems = group.split(' ').map((word) => stemmer(word));
    return stems.map((stem) => [stem, stems[0]] as const);
  }),
);

const MAX_CACHED_LEMMA_COUNT = 50_000;
const termByLemma = new Map<string, string | null>();

function computeTerm(lemma: string): string | null {
  if (FILLER_LEMMAS.has(lemma)) return null;
  const number = parseNumber(lemma);
  if (number !== null) return String(number);
  const stem = stemmer(lemma);
  return groupTermByStem.get(stem) ?? (/\p{L}./u.test(stem) ? stem : null);
}

/** Returns the key that a word shares with its inflections and synonyms, or null for a word without content. */
export function getTerm(text: string, lemma: string, partOfSpeech: PartOfSpeech): string | null {
  if (text === 'US') return computeTerm('u.s.');
  if (!CONTENT_PARTS_OF_SPEECH.has(partOfSpeech)) return null;
  let term = termByLemma.get(lemma);
  if (term === undefined) {
    if (termByLemma.size === MAX_CACHED_LEMMA_COUNT) termByLemma.clear();
    term = computeTerm(lemma);
    termByLemma.set(lemma, term);
  }
  return term;
}
