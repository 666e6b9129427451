import { analysisSchema } from '@elsesaid/domain';
import { describe, expect, it } from 'vitest';
import {
  createFerryArticles,
  createSourceArticle,
  FERRY_LEAD,
  FERRY_RADAR,
  FERRY_RESCUE,
  FERRY_TOW,
} from '../../../test/sourceArticles';
import { analyzeArticles } from './analyzeArticles';
import type { SourceArticle } from './analyzer';
import { builtInAnalyzer } from './builtInAnalyzer';

const FIRESTORE_DOCUMENT_LIMIT_BYTES = 1024 * 1024;
const EXCERPTS = [FERRY_LEAD, FERRY_RESCUE, FERRY_RADAR].map((description, index) =>
  createSourceArticle(`outlet${index}`, [], { description, body: null, readDepth: 'excerpt' }),
);

async function analyze(articles: SourceArticle[]) {
  const result = await analyzeArticles(builtInAnalyzer, articles);
  if (!result.isValid) throw new Error(result.reason);
  return analysisSchema.parse({
    ...result.content,
    storyId: 'ferry',
    sourceCount: 3,
    generatedAt: 0,
    model: builtInAnalyzer.model,
  });
}

async function listSentences(articles: SourceArticle[]) {
  const { summary, fullStory } = await analyze(articles);
  return [...summary, ...fullStory.flat()].map(({ text }) => text);
}

describe('builtInAnalyzer', () => {
  it('opens the summary with the event', async () => {
    expect((await analyze(createFerryArticles())).summary[0]?.text).toContain('aground');
  });

  it('cites every outlet that reports a sentence', async () => {
    expect((await analyze(createFerryArticles())).summary[0]?.reportingOutletCount).toBe(3);
  });

  it('tells each fact once across the summary and the full story', async () => {
    const sentences = await listSentences(createFerryArticles());
    const counts = ['aground', '212', '$40,000', 'tugs'].map(
      (word) => sentences.filter((text) => text.includes(word)).length,
    );
    expect(counts).toEqual([1, 1, 1, 1]);
  });

  it('leaves out datelines, promotions and dangling sentences', async () => {
    expect((await listSentences(createFerryArticles())).join('\n')).not.toMatch(/Wire|newsletter|^He |^(But t|T)hey /m);
  });

  it('takes no sentence from an opinion piece', async () => {
    const column = createSourceArticle('column', ['The ferry that ran aground off Skerry Point shames the island.'], {
      url: 'https://column.example/opinion/ferry',
    });
    expect((await listSentences([column, ...createFerryArticles()])).join(' ')).not.toContain('shames');
  });

  it('does not state as fact what another outlet shows to be a quote', async () => {
    const statement = 'Skerry ferries remain the safest boats in the whole country';
    const sentences = await listSentences([
      createSourceArticle('herald', [FERRY_LEAD, `${statement}.`]),
      createSourceArticle('courier', [FERRY_LEAD, FERRY_RESCUE, `“${statement},” said Ana Ruiz.`]),
    ]);
    expect(sentences).not.toContain(`${statement}.`);
  });

  it('tells the later value of a figure that changed', async () => {
    const sentences = await listSentences([
      createSourceArticle('herald', [FERRY_LEAD, 'Twelve people were treated in hospital for cuts.']),
      createSourceArticle('courier', [FERRY_RESCUE, FERRY_TOW, 'Forty people were treated in hospital for cuts.'], {
        publishedAt: 2000,
      }),
    ]);
    expect(sentences.filter((text) => text.includes('hospital'))).toEqual([
      'Forty people were treated in hospital for cuts.',
    ]);
  });

  it('lists a fact that two outlets report and one leaves out', async () => {
    expect((await analyze(createFerryArticles())).missingFacts).toContainEqual(
      expect.objectContaining({
        fact: expect.stringContaining('radar'),
        reportedBy: ['herald', 'gazette'],
        omittedBy: ['courier'],
      }),
    );
  });

  it.each([
    { name: 'a definition', input: 'Ivo Marsh is a veteran skipper with 12 medals from Norway.' },
    { name: 'a market price', input: 'Skerry Lines shares lost 4% in early trading in Oslo.' },
    { name: 'an age', input: 'A 62-year-old baker brought bread and soup to the quay.' },
  ])('does not list $name as left out', async ({ input }) => {
    const { missingFacts } = await analyze([
      createSourceArticle('herald', [FERRY_LEAD, input, FERRY_TOW]),
      createSourceArticle('gazette', [FERRY_RESCUE, FERRY_LEAD, input]),
      createSourceArticle('courier', [FERRY_LEAD, FERRY_RESCUE]),
    ]);
    expect(missingFacts.map(({ fact }) => fact)).not.toContain(input);
  });

  it('summarises a story of excerpts', async () => {
    expect((await analyze(EXCERPTS)).summary[0]?.text).toBe(FERRY_LEAD);
  });

  it('accuses no outlet on an excerpt', async () => {
    expect((await analyze(EXCERPTS)).missingFacts).toEqual([]);
  });

  it('summarises headlines with the most typical one', async () => {
    const titles = ['Fog strands islanders', 'Ferry runs aground in fog', 'Island ferry aground'];
    const articles = titles.map((title, index) =>
      createSourceArticle(`outlet${index}`, [], { title, body: null, readDepth: 'headline' }),
    );
    expect(await listSentences(articles)).toEqual(['Ferry runs aground in fog']);
  });

  it.each([
    '“ “ " \' ( ( 1,1,1, ... $ % -- '.repeat(300),
    'Ana Ruiz, the '.repeat(1000),
    `“The ferry was going much too fast,” ${'President '.repeat(60)}`,
    '$1 '.repeat(15_000),
    '渡轮在浓雾中搁浅。'.repeat(50),
  ])('analyses a story beside malformed body %#', async (body) => {
    const { summary } = await analyze([...createFerryArticles(), createSourceArticle('garbled', [body])]);
    expect(summary[0]?.text).toContain('aground');
  });

  it('keeps 200 outlets within a quarter of a Firestore document', async () => {
    const articles = Array.from({ length: 67 }, (_, index) =>
      createFerryArticles().map((article) => ({
        ...article,
        id: `${article.id}${index}`,
        outletId: `${article.id}${index}`,
      })),
    )
      .flat()
      .slice(0, 200);
    const analysis = await analyze(articles);
    expect(analysis.frames).toHaveLength(200);
    expect(analysis.missingFacts[0]?.coverage).toHaveLength(200);
    expect(Buffer.byteLength(JSON.stringify(analysis))).toBeLessThan(FIRESTORE_DOCUMENT_LIMIT_BYTES / 4);
  });
});
