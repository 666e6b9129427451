import { expect, it } from 'vitest';
import { EMPTY_ANALYSIS_RECORD, getCorrectedAnalysis } from './analysisRecord';

const analysisJson = JSON.stringify({
  missingFacts: [{ id: 'valves' }, { id: 'sirens' }],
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

it('removes a withdrawn fact', () => {
  expect(applyCorrections({ withdrawnFactIds: ['valves'] }).missingFacts).toEqual([{ id: 'sirens' }]);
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
