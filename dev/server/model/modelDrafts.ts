import type { ModelArticle } from '../../../backend/src/adapters/languageModel/serializeArticles';
import type { AnalysisDraft } from '../../../backend/src/pipeline/analysis/analysisDraft';

export const INVENTED_SENTENCE = 'Mayor Zebulon Quill resigned after 9,731 complaints.';
export const INVENTED_QUOTE = 'We knew all along and we did nothing';

function getLead({ text, title }: ModelArticle): string {
  return text.split('\n')[0] || title;
}

/** Returns a draft that copies the first article's lead and each article's first quotation. */
export function createValidDraft(articles: ModelArticle[]): AnalysisDraft {
  return {
    summary: articles
      .slice(0, 1)
      .map((article) => ({ text: getLead(article), passages: [{ articleId: article.id, text: getLead(article) }] })),
    fullStory: [],
    frames: articles.map(({ id, text }) => ({
      articleId: id,
      quote: /“([^”]+?),?”/.exec(text)?.[1] ?? null,
      speaker: null,
      framing: 'neutral',
      framingPhrases: [],
      isOpinion: false,
    })),
    missingFacts: [],
    figures: [],
  };
}

/** Returns the valid draft with a sentence, a fact, quotes and framing words that no article contains. */
export function createInventedDraft(articles: ModelArticle[]): AnalysisDraft {
  const draft = createValidDraft(articles);
  const realPassages = draft.summary.flatMap(({ passages }) => passages);
  const inventedPassages = realPassages.map((passage) => ({ ...passage, text: INVENTED_SENTENCE }));
  return {
    ...draft,
    summary: [...draft.summary, { text: INVENTED_SENTENCE, passages: realPassages }],
    frames: draft.frames.map((frame) => ({
      ...frame,
      quote: INVENTED_QUOTE,
      framing: 'critical',
      framingPhrases: ['shameful cover-up'],
    })),
    missingFacts: [
      {
        text: INVENTED_SENTENCE,
        passages: inventedPassages,
        omittingArticleIds: articles.slice(1).map(({ id }) => id),
      },
    ],
  };
}
