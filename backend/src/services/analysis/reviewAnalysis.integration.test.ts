import { expect, it } from 'vitest';
import { createTestServices, TEST_START_TIME } from '../../../test/createTestServices';
import { storeStory } from '../../../test/fixtures';
import { readStoryDetail } from '../review/readStories';
import { EMPTY_ANALYSIS_RECORD } from './analysisRecord';
import { correctFraming, withdrawFact, withdrawQuote } from './reviewAnalysis';

const ANALYSIS = {
  frames: [{ outletId: 'post', headline: 'Docks shut after leak', quote: 'We acted at once', speaker: 'The port' }],
  missingFacts: [
    { id: 'inspections', fact: 'Two inspections failed.', coverage: [] },
    { id: 'siren', fact: 'No siren sounded.', coverage: [] },
  ],
};

async function storeAnalysedStory() {
  const services = createTestServices();
  const { id } = await storeStory(services);
  await services.firestore
    .doc(`analyses/${id}`)
    .set({ ...EMPTY_ANALYSIS_RECORD, analysisJson: JSON.stringify(ANALYSIS) });
  return { services, id };
}

it('withdraws one fact and marks the story as corrected', async () => {
  const { services, id } = await storeAnalysedStory();
  await withdrawFact(services, id, 'inspections');
  expect(await readStoryDetail(services, id)).toMatchObject({
    story: { correctedAt: TEST_START_TIME },
    analysis: { missingFacts: [{ id: 'siren' }] },
  });
});

it('withdraws a quote with its speaker', async () => {
  const { services, id } = await storeAnalysedStory();
  await withdrawQuote(services, id, 'We acted at once');
  expect((await readStoryDetail(services, id)).analysis.frames).toMatchObject([{ quote: null, speaker: null }]);
});

it.each([
  { name: 'an unknown fact', correct: withdrawFact, input: ['other'] },
  { name: 'an unknown quote', correct: withdrawQuote, input: ['We waited'] },
  { name: 'an unknown outlet', correct: correctFraming, input: ['wire', { framing: 'neutral', phrase: '' }] },
  { name: 'a label without a phrase', correct: correctFraming, input: ['post', { framing: 'critical', phrase: '' }] },
  {
    name: 'a phrase outside the headline',
    correct: correctFraming,
    input: ['post', { framing: 'critical', phrase: 'chaos' }],
  },
])('refuses $name and marks no correction', async ({ correct, input }) => {
  const { services, id } = await storeAnalysedStory();
  await expect(correct(services, id, ...input)).rejects.toHaveProperty('code');
  expect((await readStoryDetail(services, id)).story.correctedAt).toBeNull();
});
