import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createFerryArticles,
  createSourceArticle,
  FERRY_LEAD,
  FERRY_RADAR,
  FERRY_RESCUE,
  FERRY_TOW,
} from '../../../../test/sourceArticles';
import type { AnalysisDraft, DraftFrame } from '../analysisDraft';
import { verifyDraft } from './verifyDraft';

const ARTICLES = createFerryArticles();
const QUOTE = 'We heard a scrape and the lights went out';
const PROPERTY_OPTIONS = { seed: 4, numRuns: 100 };

const verify = (draft: Partial<AnalysisDraft>, articles = ARTICLES) =>
  verifyDraft({ summary: [], fullStory: [], frames: [], missingFacts: [], figures: [], ...draft }, articles);
const createClaim = (text: string, passage = text, articleId = 'herald') => ({
  text,
  passages: [{ articleId, text: passage }],
});

function verifyFrame(overrides: Partial<DraftFrame>, articles = ARTICLES) {
  const frame: DraftFrame = {
    articleId: 'herald',
    quote: null,
    speaker: null,
    framing: 'neutral',
    framingPhrases: [],
    isOpinion: false,
  };
  return verify({ frames: [{ ...frame, ...overrides }] }, articles).frames[0];
}

describe('sentences', () => {
  it('keeps a paraphrase, and cites the whole sentence and the other outlets', () => {
    const [sentence] = verify({
      summary: [createClaim('Lifeboats carried 212 passengers to Inverlow.', 'took 212 passengers')],
    }).summary;
    expect(sentence?.passages).toMatchObject([{ outletId: 'herald', text: FERRY_RESCUE }, { outletId: 'courier' }]);
  });

  it.each([
    { name: 'a passage from another article', claim: createClaim(FERRY_TOW, FERRY_TOW, 'courier') },
    { name: 'an unknown article id', claim: createClaim(FERRY_TOW, FERRY_TOW, 'unknown') },
    { name: 'an unrelated passage', claim: createClaim('The ferry crew abandoned their posts and hid.', FERRY_LEAD) },
    { name: 'an added negation', claim: createClaim('Two tugs will not try to tow the ferry.', FERRY_TOW) },
    {
      name: 'a removed negation',
      claim: createClaim('Marsh has been interviewed.', 'He has not been interviewed.', 'gazette'),
    },
    {
      name: 'a name made of two other names',
      claim: createClaim('Lifeboats took Nora Inverlow and 212 passengers from the ferry.', FERRY_RESCUE),
    },
    { name: 'another currency', claim: createClaim(FERRY_RADAR.replace('$', '€'), FERRY_RADAR) },
    {
      name: 'an invented quotation',
      claim: createClaim('Two tugs will try to tow the “doomed” ferry off the rocks.', FERRY_TOW),
    },
  ])('drops a sentence with $name', ({ claim }) => {
    expect(verify({ summary: [claim] }).summary).toEqual([]);
  });

  it('drops a sentence that moves a negation', () => {
    const passage = 'The ferry failed its inspection and did not sail.';
    const claim = createClaim('The ferry did not fail its inspection.', passage);
    expect(verify({ summary: [claim] }, [createSourceArticle('herald', [passage])]).summary).toEqual([]);
  });

  it('keeps a name that mixes letters and digits', () => {
    const passage = 'However, the G7 will pay for a new ferry.';
    const claim = createClaim('The G7 will pay for a new ferry.', passage);
    expect(verify({ summary: [claim] }, [createSourceArticle('herald', [passage])]).summary).toHaveLength(1);
  });

  it('takes at most three sentences from one article', () => {
    const claims = [FERRY_LEAD, FERRY_RESCUE, FERRY_RADAR, FERRY_TOW].map((text) => createClaim(text));
    expect(verify({ summary: claims.slice(0, 2), fullStory: [claims.slice(2)] }).fullStory).toMatchObject([
      [{ text: FERRY_RADAR }],
    ]);
  });

  it('moves what exceeds 90 words from the summary to the full story', () => {
    const texts = ['Tugs', 'Divers'].map((subject) => `${subject} waited${' and waited'.repeat(25)}.`);
    const { summary, fullStory } = verify({ summary: texts.map((text) => createClaim(text)) }, [
      createSourceArticle('herald', texts),
    ]);
    expect([summary, ...fullStory]).toMatchObject([[{ text: texts[0] }], [{ text: texts[1] }]]);
  });
});

describe('frames', () => {
  it('gives each outlet one frame, for its earliest article', () => {
    const earlier = createSourceArticle('flash', [FERRY_LEAD], { outletId: 'courier', publishedAt: 500 });
    const { frames } = verify({}, [...ARTICLES, earlier]);
    expect(frames.map(({ articleUrl }) => articleUrl)).toEqual([earlier.url, ARTICLES[0]?.url, ARTICLES[1]?.url]);
  });

  it('keeps a verbatim quote and its speaker', () => {
    expect(verifyFrame({ quote: `"${QUOTE}."`, speaker: 'Nora Quill, passenger' })).toMatchObject({
      quote: QUOTE,
      speaker: 'Nora Quill, passenger',
    });
  });

  it('widens a fragment of a quote to its whole sentence', () => {
    const article = createSourceArticle('herald', [
      '“It was dark. Nobody thinks the ferry was unsafe,” said Ivo Marsh.',
    ]);
    expect(verifyFrame({ quote: 'the ferry was unsafe' }, [article])?.quote).toBe('Nobody thinks the ferry was unsafe');
  });

  it('drops a speaker when the text attributes the quote to someone else', () => {
    const article = createSourceArticle('herald', ['Ivo Marsh was at the helm.', `“${QUOTE},” said Nora Quill.`]);
    expect(verifyFrame({ quote: QUOTE, speaker: 'Ivo Marsh' }, [article])?.speaker).toBeNull();
  });

  it('drops the outlet’s own words offered as a quote', () => {
    expect(verifyFrame({ quote: FERRY_TOW })?.quote).toBeNull();
  });

  it('highlights the words that earn a label', () => {
    expect(verifyFrame({ framing: 'alarmist', framingPhrases: ['Runs aground'] })).toMatchObject({
      framing: 'alarmist',
      framingHighlights: [{ start: 6, end: 18 }],
    });
  });

  it('makes a label neutral when its words are not in the headline', () => {
    expect(verifyFrame({ framing: 'alarmist', framingPhrases: ['horror', 'ground'] })?.framing).toBe('neutral');
  });
});

describe('missing facts', () => {
  it('keeps an omission that the full text confirms', () => {
    const missingFacts = [{ ...createClaim(FERRY_RADAR), omittingArticleIds: ['courier'] }];
    expect(verify({ missingFacts }).missingFacts).toMatchObject([
      { reportedBy: ['herald', 'gazette'], omittedBy: ['courier'], evidenceUrl: ARTICLES[0]?.url },
    ]);
  });

  it('accuses no outlet that the analyser did not name', () => {
    expect(verify({ missingFacts: [{ ...createClaim(FERRY_RADAR), omittingArticleIds: [] }] }).missingFacts).toEqual(
      [],
    );
  });
});

describe('figures', () => {
  const verifyValues = (statedCount: string, draftCount: string) => {
    const text = FERRY_RESCUE.replace('212', statedCount);
    const values = [createClaim('212', FERRY_RESCUE), createClaim(draftCount, text, 'post')];
    const { figures } = verify({ figures: [{ quantity: 'Passengers rescued', values }] }, [
      ...ARTICLES,
      createSourceArticle('post', [text]),
    ]);
    return figures.flatMap((figure) => figure.values.map(({ amount }) => amount));
  };

  it.each([
    { name: 'keeps values that differ', stated: '340', drafted: '340', expected: [212, 340] },
    { name: 'drops a rounded value', stated: '200', drafted: '200', expected: [] },
    { name: 'drops a value that its passage does not state', stated: '340', drafted: '430', expected: [] },
  ])('$name', ({ stated, drafted, expected }) => {
    expect(verifyValues(stated, drafted)).toEqual(expected);
  });
});

describe('invented content never survives', () => {
  const inventedWord = fc.stringMatching(/^zq[a-z]{2,8}$/);
  const inventedName = inventedWord.map((word) => `Z${word.slice(1)}`);
  const sentence = fc.constantFrom(FERRY_LEAD, FERRY_RESCUE, FERRY_RADAR, FERRY_TOW);
  const insertWord = (text: string, word: string, position: number) => {
    const words = text.split(' ');
    return words.toSpliced(position % words.length, 0, word).join(' ');
  };
  const assertProperty = <Values>(values: fc.Arbitrary<Values>, check: (values: Values) => void) =>
    fc.assert(fc.property(values, check), PROPERTY_OPTIONS);

  it('drops a quote with an invented word', () => {
    assertProperty(fc.tuple(inventedWord, fc.nat()), ([word, position]) => {
      expect(verifyFrame({ quote: insertWord(QUOTE, word, position) })?.quote).toBeNull();
    });
  });

  it('drops an invented speaker', () => {
    assertProperty(fc.tuple(inventedName, fc.nat()), ([name, position]) => {
      expect(verifyFrame({ quote: QUOTE, speaker: insertWord('Nora Quill', name, position) })).toMatchObject({
        quote: QUOTE,
        speaker: null,
      });
    });
  });

  it('drops a sentence whose passage has an invented word', () => {
    assertProperty(fc.tuple(sentence, inventedWord, fc.nat()), ([text, word, position]) => {
      expect(verify({ summary: [createClaim(text, insertWord(text, word, position))] }).summary).toEqual([]);
    });
  });

  it('drops a sentence or fact with an invented name or number', () => {
    const inventedNumber = fc.integer({ min: 213, max: 39_999 }).map(String);
    assertProperty(fc.tuple(sentence, fc.oneof(inventedName, inventedNumber), fc.nat()), ([text, word, position]) => {
      const claim = createClaim(insertWord(text, word, position), text);
      const content = verify({
        summary: [claim],
        fullStory: [[claim]],
        missingFacts: [{ ...claim, omittingArticleIds: ['gazette', 'courier'] }],
      });
      expect(content).toMatchObject({ summary: [], fullStory: [], missingFacts: [] });
    });
  });

  it('never says that an outlet left out what it printed, or what was not read', () => {
    const paragraphs = fc.shuffledSubarray([FERRY_LEAD, FERRY_RESCUE, FERRY_RADAR, FERRY_TOW]);
    const postArticles = fc.array(fc.tuple(paragraphs, fc.constantFrom('full' as const, 'excerpt' as const)), {
      minLength: 1,
      maxLength: 3,
    });
    assertProperty(fc.tuple(sentence, postArticles), ([fact, parts]) => {
      const articles = parts.map(([texts, readDepth], index) =>
        createSourceArticle(`post${index}`, texts, { outletId: 'post', readDepth }),
      );
      fc.pre(articles.some(({ body, readDepth }) => readDepth !== 'full' || body?.includes(fact)));
      const missingFacts = [{ ...createClaim(fact), omittingArticleIds: articles.map(({ id }) => id) }];
      expect(verify({ missingFacts }, [...ARTICLES, ...articles]).missingFacts).toEqual([]);
    });
  });
});
