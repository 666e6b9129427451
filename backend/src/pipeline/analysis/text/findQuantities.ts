import { type Amount, findAmounts } from './amounts';
import { memoize } from './memoize';
import type { Sentence, Token } from './parseSentences';

export interface Quantity extends Amount {
  /** The noun phrase that follows the amount, such as "cargo ships"; it can be empty. */
  nounTokens: Token[];
}

function readNounPhrase(tokens: Token[], offset: number): Token[] {
  const followingTokens = tokens.filter(({ start, text }) => start >= offset && !(start === offset && text === '-'));
  const nounTokens: Token[] = [];
  for (const token of followingTokens) {
    const isModifier = token.partOfSpeech === 'ADJ' || token.partOfSpeech === 'PROPN';
    const hasNoun = nounTokens.at(-1)?.partOfSpeech === 'NOUN';
    if (token.partOfSpeech !== 'NOUN' && (hasNoun || !isModifier)) break;
    nounTokens.push(token);
    if (token.partOfSpeech === 'NOUN' && token.text !== token.lemma) break;
  }
  return nounTokens.at(-1)?.partOfSpeech === 'NOUN' ? nounTokens : [];
}

/** Returns the amounts in `sentence`, each with what it counts. */
export const findQuantities = memoize(({ text, tokens }: Sentence): Quantity[] =>
  tokens.some(({ partOfSpeech }) => partOfSpeech === 'NUM')
    ? findAmounts(text).map((amount) => ({ ...amount, nounTokens: readNounPhrase(tokens, amount.end) }))
    : [],
);
