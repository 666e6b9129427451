import { type CampaignInput, campaignInputSchema, DAY_MS } from '@elsesaid/domain';
import type { ServerServices } from '../../../backend/src/serverServices';
import { getAnalysisRecords, getCorrectedAnalysis } from '../../../backend/src/services/analysis/analysisRecord';
import { getArticles } from '../../../backend/src/services/collections';
import type { SampleArticleKey, SampleCampaign } from './sampleCampaigns';

const MAX_SEARCHED_ARTICLE_COUNT = 100;

const INSTRUCTIONS_BY_METHOD = {
  email: ['Read the message and make it your own.', 'Send it from your own mail app.'],
  form: ['Prepare your text and copy it.', 'Open the official form, paste your text and submit it.'],
};

/** Returns the UTC date, as YYYY-MM-DD, that lies `dayOffset` days from `now`. */
export const getSampleDate = (now: number, dayOffset: number) =>
  new Date(now + dayOffset * DAY_MS).toISOString().slice(0, 10);

/** The article is absent when the stack reads live or replayed news. */
async function resolveSource({ firestore }: ServerServices, source: SampleArticleKey | string) {
  if (typeof source === 'string') return { url: source, storyId: null };
  const { outletId, slug } = source;
  const { docs } = await getArticles(firestore)
    .where('outletId', '==', outletId)
    .limit(MAX_SEARCHED_ARTICLE_COUNT)
    .get();
  const article = docs.map((snapshot) => snapshot.data()).find(({ url }) => url.endsWith(`/${slug}`));
  return article ?? { url: `https://${outletId}.example/${slug}`, storyId: null };
}

async function findFactId({ firestore }: ServerServices, storyId: string | null, { factPattern }: SampleCampaign) {
  if (storyId === null || !factPattern) return null;
  const analysis = getCorrectedAnalysis((await getAnalysisRecords(firestore).doc(storyId).get()).data());
  return analysis?.missingFacts.find(({ fact }) => factPattern.test(fact))?.id ?? null;
}

export async function buildSampleInput(services: ServerServices, sample: SampleCampaign): Promise<CampaignInput> {
  const sources = await Promise.all(sample.evidence.map(({ source }) => resolveSource(services, source)));
  const storyId = sources[0]?.storyId ?? null;
  const method = 'recipient' in sample.destination ? 'email' : 'form';
  return campaignInputSchema.parse({
    ...sample.fields,
    method,
    recipient: null,
    formUrl: null,
    ...sample.destination,
    evidence: sample.evidence.map((item, index) => ({ ...item, url: sources[index]?.url })),
    instructions: INSTRUCTIONS_BY_METHOD[method],
    deadline: getSampleDate(services.getCurrentTime(), sample.deadlineDay),
    timeZone: 'UTC',
    storyId,
    factId: await findFactId(services, storyId, sample),
  });
}
