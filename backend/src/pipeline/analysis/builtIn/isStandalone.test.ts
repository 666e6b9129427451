import { describe, expect, it } from 'vitest';
import { createSourceArticle, FERRY_LEAD } from '../../../../test/sourceArticles';
import { parseArticle } from '../text/parseArticle';
import { isStandalone } from './isStandalone';

const checkLastSentence = (paragraph: string) =>
  isStandalone(parseArticle(createSourceArticle('herald', [paragraph])).prose.at(-1)!);

describe('isStandalone', () => {
  it.each([
    FERRY_LEAD,
    'Captain Ivo Marsh said that he had never seen thicker fog.',
    'However, the operator will refund every ticket this week.',
    'The operator said that its other boats would sail as usual.',
  ])('accepts "%s"', (input) => {
    expect(checkLastSentence(input)).toBe(true);
  });

  it.each([
    { name: 'a subject pronoun', input: 'He has commanded the ferry for nine years.' },
    { name: 'a pronoun in the attribution', input: 'The hull was holed in two places, she said.' },
    { name: 'an object pronoun', input: 'Divers will try to reach them on Tuesday morning.' },
    { name: 'a demonstrative', input: 'This route carries most of the island’s food.' },
    { name: 'a demonstrative object', input: 'The operator rejected that plan, citing the cost of fuel.' },
    { name: 'an ordinal from a list', input: 'Second, the harbour is too shallow for a larger boat.' },
    { name: 'the writer’s verdict', input: 'There is no question that the operator was reckless.' },
    { name: 'a connective that cannot be cut', input: 'Instead, the operator hired a smaller boat from Norway.' },
    { name: 'a number without its noun', input: 'By noon, only 18 percent had been refunded to passengers.' },
    { name: 'a list item', input: 'Be able to inspect every boat in the harbour.' },
    { name: 'an attribution without its quotation', input: 'Nora Quill, a passenger from Inverlow, said.' },
    {
      name: 'a toll that the previous sentence dates',
      input: 'Another ferry sank in 1998. About 40 people died in the freezing water.',
    },
    { name: 'a caption', input: 'Passengers wave as a lifeboat enters the harbour at Inverlow.' },
    { name: 'an address to the reader', input: 'You can find the new timetable on the operator’s website.' },
    {
      name: 'a sentence inside a quotation',
      input: '“It was dark. The crew handed out life jackets to all the children.”',
    },
  ])('rejects $name', ({ input }) => {
    expect(checkLastSentence(input)).toBe(false);
  });

  const LEAD_WITH_PRONOUN = 'Nora Quill of Inverlow has sued the operator, months after it stranded her at sea.';

  it('accepts pronouns after a name in the first sentence of an article', () => {
    expect(checkLastSentence(LEAD_WITH_PRONOUN)).toBe(true);
  });

  it('rejects the same pronouns in a later sentence', () => {
    expect(checkLastSentence(`${FERRY_LEAD} ${LEAD_WITH_PRONOUN}`)).toBe(false);
  });
});
