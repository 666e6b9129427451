import { type Article, HOUR_MS } from '@elsesaid/domain';

const OUTLET_COUNT = 60;
const VOCABULARY_SIZE = 60_000;
const MAX_STORY_ARTICLE_COUNT = 100;
const STORY_WORD_COUNT = 12;
const STORY_DURATION_MS = 8 * HOUR_MS;

/** A Lehmer generator, so that every run gets the same articles. */
function createRandom(): () => number {
  let state = 48_271;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** A made-up word that no stemming rule changes. */
const spellWord = (rank: number) =>
  `${[...rank.toString(20)].map((digit) => 'abcfhjklmnopqrtuvwxz'[parseInt(digit, 20)]).join('')}o`;

/**
 * Returns pending articles in time order, published during `durationMs`. Word frequencies and story sizes follow power
 * laws, as in real news: two in three stories have a single article.
 */
export function generateArticles(articleCount: number, startTime: number, durationMs: number): Article[] {
  const getRandom = createRandom();
  const pickIndex = (length: number) => Math.floor(getRandom() * length);
  const pickWord = () => spellWord(Math.floor(100 * (VOCABULARY_SIZE / 100) ** getRandom()));
  const storyDurationMs = Math.min(STORY_DURATION_MS, durationMs / 2);

  const articles: Article[] = [];
  while (articles.length < articleCount) {
    const storyWords = Array.from({ length: STORY_WORD_COUNT }, pickWord);
    const writeText = (wordCount: number, storyWordShare: number) =>
      Array.from({ length: wordCount }, () =>
        getRandom() < storyWordShare ? storyWords[pickIndex(STORY_WORD_COUNT)] : pickWord(),
      ).join(' ');
    const storyStartTime = startTime + pickIndex(durationMs - storyDurationMs);
    const storySize = Math.min(
      Math.floor(getRandom() ** (-1 / 1.5)),
      MAX_STORY_ARTICLE_COUNT,
      articleCount - articles.length,
    );
    for (let index = 0; index < storySize; index++) {
      const outletId = `outlet${pickIndex(OUTLET_COUNT)}`;
      const publishedAt = storyStartTime + pickIndex(storyDurationMs);
      articles.push({
        id: `article${articles.length}`,
        storyId: null,
        outletId,
        outlet: outletId,
        title: writeText(9, 0.8),
        earlierTitles: [],
        url: `https://${outletId}.example/${articles.length}`,
        publishedAt,
        firstSeenAt: publishedAt,
        description: writeText(16, 0.4),
        imageUrl: null,
        feedCategory: null,
        isPending: true,
      });
    }
  }
  return articles.sort((a, b) => a.publishedAt - b.publishedAt);
}
