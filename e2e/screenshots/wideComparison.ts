import { FRAMINGS, HOUR_MS, MINUTE_MS } from '@elsesaid/domain';

const TOWNS = [
  'Aldern',
  'Brackwater',
  'Corran',
  'Dunmere',
  'Eastvale',
  'Farrow',
  'Glenrock and Upper Lowlands',
  'Holt',
];
const TITLES = ['Courier', 'Gazette', 'Herald', 'Observer', 'Post'];
const UNANALYSED_OUTLET_COUNT = 2;

function createCoverage({ outletId, articleUrl, publishedAt }, index) {
  const text = 'Records show the site failed valve inspections in March and October.';
  return [
    { status: 'reported', outletId, passage: { outletId, articleUrl, text, highlights: [{ start: 22, end: 46 }] } },
    { status: 'omitted', outletId, wordCount: 612, readAt: publishedAt },
    { status: 'unverified', outletId, reason: 'partialText' },
  ][index % 3];
}

/** The analysis route's reply for a story with `outletCount` fictional outlets; the sample news has none so wide. */
export function createWideComparison(storyId, outletCount) {
  const headlines = Array.from({ length: outletCount }, (_, index) => ({
    outletId: `outlet-${index}`,
    outlet: `${TOWNS[index % TOWNS.length]} ${TITLES[index % TITLES.length]}`,
    headline: 'Toxic cloud over the east docks sends thousands of residents from their homes, officials say',
    articleUrl: `https://outlet-${index}.example/leak`,
    publishedAt: Date.now() - 5 * HOUR_MS + index * MINUTE_MS,
    edits: [
      {
        changedAt: Date.now() - HOUR_MS,
        parts: [
          { text: 'Gas', change: 'removed' },
          { text: 'Toxic', change: 'added' },
          { text: ' cloud over the east docks sends thousands of residents from their homes', change: 'kept' },
          { text: ', officials say', change: 'added' },
        ],
      },
    ].filter(() => index === 1),
  }));
  const frames = headlines.slice(0, -UNANALYSED_OUTLET_COUNT).map((headline, index) => ({
    ...headline,
    quote: 'We grabbed the children and ran.',
    speaker: 'Mara Ellison',
    framing: FRAMINGS[index % 12] ?? 'neutral',
    framingHighlights: [{ start: 0, end: 11 }].filter(() => index % 12 > 0 && index % 12 < FRAMINGS.length),
    isOpinion: index === 1,
    readDepth: 'full',
  }));
  const coverage = frames.map(createCoverage);
  const listOutletIds = (status) => coverage.filter((entry) => entry.status === status).map((entry) => entry.outletId);
  const { passage } = coverage[0];
  const fact = {
    id: 'inspections',
    fact: 'The plant failed two valve inspections last year.',
    reportedBy: listOutletIds('reported'),
    omittedBy: listOutletIds('omitted'),
    evidenceUrl: passage.articleUrl,
    coverage,
  };
  const analysis = {
    storyId,
    summary: [{ text: fact.fact, passages: [passage], reportingOutletCount: fact.reportedBy.length }],
    fullStory: [],
    frames,
    missingFacts: [fact],
    figures: [],
    sourceCount: frames.length,
    generatedAt: Date.now(),
    model: 'built-in',
  };
  return { storyId, headlines, analysis };
}
