import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { labelFraming } from './labelFraming';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

function getHighlightedTexts(headline) {
  return labelFraming(headline).highlights.map(({ start, end }) => headline.slice(start, end));
}

describe('labelFraming', () => {
  it.each([
    { headline: 'Operator ignored warnings before ammonia leak', framing: 'critical', expected: ['ignored warnings'] },
    {
      headline: 'Toxic terror as gas cloud engulfs docks',
      framing: 'alarmist',
      expected: ['Toxic terror', 'cloud engulfs'],
    },
    { headline: 'Minor leak pauses port work', framing: 'dismissive', expected: ['Minor leak'] },
    { headline: 'Brave patients win court fight', framing: 'sympathetic', expected: ['Brave'] },
  ])('labels "$headline" $framing and highlights the reason', ({ headline, framing, expected }) => {
    expect(labelFraming(headline).framing).toBe(framing);
    expect(getHighlightedTexts(headline)).toEqual(expected);
  });

  it.each([
    { name: 'an empty headline', headline: '' },
    { name: 'bad news told plainly', headline: 'Earthquake kills 40 and destroys hundreds of homes' },
    { name: 'a weak phrase in a report', headline: 'Senate fails to pass budget' },
    { name: 'double quotation marks', headline: 'Budget branded “reckless” in debate' },
    { name: 'single quotation marks', headline: "A 'mayor's reckless plan' row reaches council" },
    { name: 'a leading speaker', headline: 'Union says budget is reckless' },
    { name: 'a reported verdict', headline: 'Union slams budget as reckless' },
    { name: 'a trailing speaker', headline: 'Budget is reckless, union leader says' },
    { name: 'an inverted trailing speaker', headline: 'Budget is reckless, warns union leader' },
    { name: 'a speaker before a colon', headline: 'Clara Voss: this budget is a reckless bet on growth' },
    { name: 'a speaker after a colon', headline: 'New budget for the regions is reckless: auditors' },
    { name: 'a negation', headline: 'The budget isn’t so reckless' },
    { name: 'a fixed term', headline: 'Driver jailed for reckless driving' },
    { name: 'a proper name', headline: 'Browser maker Brave adds search feature' },
    { name: 'a loaded word inside another', headline: 'Laxative sales rise' },
    { name: 'a phrase across two clauses', headline: 'Prices reach something new. Low demand is expected' },
  ])('is neutral for $name', ({ headline }) => {
    expect(labelFraming(headline)).toEqual({ framing: 'neutral', highlights: [] });
  });

  it.each([
    { name: 'a weak phrase in commentary', headline: 'Why the mayor’s budget is so petty', expected: ['petty'] },
    {
      name: 'words after a quotation and a colon',
      headline: '‘All is well’: council botches the bus rollout',
      expected: ['botches'],
    },
    {
      name: 'a remark on missing evidence',
      headline: 'Mayor claims without evidence that rival cheated',
      expected: ['without evidence'],
    },
    { name: 'a weak phrase after a possessive', headline: 'The mayor’s housing failure', expected: ['failure'] },
    {
      name: 'words after a section label',
      headline: 'Opinion: a reckless budget for hard times',
      expected: ['reckless'],
    },
    { name: 'words before a speech verb', headline: 'Hapless minister says he will stay', expected: ['Hapless'] },
    { name: 'words after a contrast', headline: 'Mayor says all is well but botches rollout', expected: ['botches'] },
    { name: 'words after a quotation', headline: '‘All is well’ and other falsehoods', expected: ['falsehoods'] },
    { name: 'title case with a hyphen', headline: 'A Tone-Deaf Budget', expected: ['Tone-Deaf'] },
    { name: 'words after an emoji', headline: '🚨 Council botches rollout', expected: ['botches'] },
    {
      name: 'only the winning label',
      headline: 'Brave staff left with a shoddy, botched system',
      expected: ['shoddy', 'botched'],
    },
  ])('highlights $name', ({ headline, expected }) => {
    expect(getHighlightedTexts(headline)).toEqual(expected);
  });

  it('gives the same label whoever is named', () => {
    const names = fc.constantFrom('Trump', 'Joe Biden', 'Republicans', 'Democrats', 'Labour', 'Ursula von der Leyen');
    const templates = fc.constantFrom(
      'NAME botches vaccine rollout',
      'NAME’s border failure',
      'NAME says rival is reckless',
      'NAME: the budget is a disgrace to us all',
      'The budget is a disgrace, says NAME',
      'Brave NAME defies the odds',
      'NAME wins vote',
    );

    fc.assert(
      fc.property(templates, names, names, (template, firstName, secondName) => {
        expect(labelFraming(template.replace('NAME', firstName)).framing).toBe(
          labelFraming(template.replace('NAME', secondName)).framing,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('highlights whole phrases, and only for a label other than neutral, in any text', () => {
    const fragments = fc.oneof(
      fc.constantFrom('reckless', 'says', 'not', '“', ':'),
      fc.string({ unit: 'grapheme', maxLength: 3 }),
    );

    fc.assert(
      fc.property(fc.array(fragments), (words) => {
        const headline = words.join(' ');
        const highlightedTexts = getHighlightedTexts(headline);
        expect(highlightedTexts.length === 0).toBe(labelFraming(headline).framing === 'neutral');
        expect(highlightedTexts.filter((text) => text !== 'reckless')).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
