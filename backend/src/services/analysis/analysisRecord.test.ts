import { expect, it } from 'vitest';
import { EMPTY_ANALYSIS_RECORD, getCorrectedAnalysis } from './analysisRecord';

const analysisJson = JSON.stringify({
  missingFacts: [
    {
      id: 'valves',
      fact: 'Two valves failed.',
      coverage: [{ status: 'reported', passage: { text: 'The valves failed twice.' } }],
    },
    { id: 'sirens', fact: 'No siren sounded.', coverage: [] },
  ],
  frames: [
    {
      outletId: 'beacon',
      headline: 'Gas cloud engulfs docks',
      quote: 'We ran.',
      speaker: 'Mara Ellison',
      framing: 'alarmist',
    },
  ],
});

const applyCorrections = (corrections) =>
  getCorrectedAnalysis({ analysisJson, corrections: { ...EMPTY_ANALYSIS_RECORD.corrections, ...corrections } });

it.each([
  { name: 'its own wording', text: 'Two valves failed.' },
  { name: 'another outlet’s wording', text: 'The valves failed twice.' },
])('removes a fact that was withdrawn in $name', ({ text }) => {
  expect(applyCorrections({ withdrawnFactTexts: [text] }).missingFacts).toMatchObject([{ id: 'sirens' }]);
});

it('removes a withdrawn quote with its speaker', () => {
  expect(applyCorrections({ withdrawnQuotes: ['We ran.'] }).frames[0]).toMatchObject({ quote: null, speaker: null });
});

it('labels a frame neutral when the corrected phrase has left the headline', () => {
  const framingByOutletId = { beacon: { framing: 'critical', phrase: 'Toxic terror' } };
  expect(applyCorrections({ framingByOutletId }).frames[0]).toMatchObject({
    framing: 'neutral',
    framingHighlights: [],
  });
});
