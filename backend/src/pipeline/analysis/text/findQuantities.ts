import { type Amount, findAmounts } from './amounts';
import type { Sentence, Token } from './parseSentences';

export interface Quantity extends Amount {
  /** The noun phrase that follows the amount, such as "cargo ships"; it can be empty. */
  nounTokens: Token[];
}

const quantitiesBySentence = new WeakMap<Sentence, Quantity[]>();

function readNounPhrase(tokens: Token[], offset: number): Token[] {
  const followingTokens = tokens.filter(({ start }) => start >= offset);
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
export function findQuantities(sentence: Sentence): Quantity[] {
  const quantities =
    quantitiesBySentence.get(sentence) ??
    findAmounts(sentence.text).map((amount) => ({
      ...amount,
      nounTokens: readNounPhrase(sentence.tokens, amount.end),
    }));
  quantitiesBySentence.set(sentence, quantities);
  return quantities;
}
