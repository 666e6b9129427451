import { describe, expect, it } from 'vitest';
import { createSourceArticle } from '../../../../test/sourceArticles';
import { parseStory } from '../text/parseStory';
import { draftFrames } from './draftFrames';

const QUOTE = 'The fog came down within minutes';

const draftFrame = (...paragraphs: string[]) => draftFrames(parseStory([createSourceArticle('herald', paragraphs)]))[0];

describe('draftFrames', () => {
  it.each([
    {
      name: 'a name and role',
      input: [`“${QUOTE},” said Nora Quill, a passenger.`],
      expected: 'Nora Quill, passenger',
    },
    {
      name: 'a name before the quote',
      input: [`Mayor Ana Ruiz told reporters: "${QUOTE}."`],
      expected: 'Mayor Ana Ruiz',
    },
    { name: 'single quotation marks', input: [`‘${QUOTE},’ Nora Quill said.`], expected: 'Nora Quill' },
    {
      name: 'a surname',
      input: ['Mayor Ana Ruiz visited the harbour.', `“${QUOTE},” Ruiz said.`],
      expected: 'Mayor Ana Ruiz',
    },
    {
      name: 'a pronoun',
      input: ['Mayor Ana Ruiz visited the harbour.', `“${QUOTE},” she said.`],
      expected: 'Mayor Ana Ruiz',
    },
    { name: 'a continued quote', input: [`“Awful,” Nora Quill said. “${QUOTE}.”`], expected: 'Nora Quill' },
    {
      name: 'an unnamed source',
      input: [`“${QUOTE},” a coastguard spokesman said.`],
      expected: 'A coastguard spokesman',
    },
    {
      name: 'a pronoun after two people',
      input: ['Mayor Ana Ruiz met Judge Eva Lind.', `“${QUOTE},” she said.`],
      expected: null,
    },
    { name: 'someone else’s spokesman', input: [`“${QUOTE},” a spokesman for Ana Ruiz said.`], expected: null },
    { name: 'a name in the next sentence', input: [`“${QUOTE}.” Nora Quill said that she disagreed.`], expected: null },
  ])('gives the speaker $expected for $name', ({ input, expected }) => {
    expect(draftFrame(...input)).toMatchObject({ quote: QUOTE, speaker: expected });
  });

  it('takes neither a quoted phrase nor the title of a work as the quote', () => {
    expect(
      draftFrame('The crew called it a “freak event” in the film “How We Crossed The Winter Sea”.')?.quote,
    ).toBeNull();
  });

  it('prefers a quote that no earlier outlet shows', () => {
    const paragraphs = [`“${QUOTE},” Nora Quill said.`, '“The crew were kind to everyone,” Ana Ruiz said.'];
    const story = parseStory([createSourceArticle('herald', paragraphs), createSourceArticle('courier', paragraphs)]);
    expect(draftFrames(story).map(({ quote }) => quote)).toEqual([QUOTE, 'The crew were kind to everyone']);
  });
});
