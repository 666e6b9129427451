import { type Analysis, type CitedSentence, MAX_SENTENCES_PER_ARTICLE, MAX_SUMMARY_WORD_COUNT } from '@elsesaid/domain';
import type { AnalysisDraft, DraftClaim } from '../analysisDraft';
import { findClearReport } from '../coverage/judgeCoverage';
import { countWords } from '../text/parseSentences';
import type { ParsedStory } from '../text/parseStory';
import { createPassage, findSharedRanges, MAX_PASSAGE_COUNT } from './passages';
import { type VerifiedClaim, verifyClaim } from './verifyClaim';

const MAX_SENTENCE_COUNT = 20;

function citeClaim(claim: VerifiedClaim, story: ParsedStory): CitedSentence {
  const matches = story.outlets.flatMap(({ articles }) => {
    const cited = claim.citedSentences.find(({ article }) => articles.includes(article));
    if (cited) return [{ sentence: cited, share: cited === claim.origin ? Infinity : 1 }];
    const match = findClearReport(claim, articles);
    return match ? [match] : [];
  });
  const passages = matches
    .sort((first, second) => second.share - first.share)
    .slice(0, MAX_PASSAGE_COUNT)
    .map(({ sentence }) => createPassage(sentence, findSharedRanges(sentence, claim.sentence)));
  return { text: claim.sentence.text, passages, reportingOutletCount: matches.length };
}

/** Keeps the verified sentences that fit the limits, and cites every outlet that reports each. */
export function verifyNarrative(draft: AnalysisDraft, story: ParsedStory): Pick<Analysis, 'summary' | 'fullStory'> {
  const keptClaims: VerifiedClaim[] = [];
  const verifySentence = (draftClaim: DraftClaim): CitedSentence[] => {
    const claim = keptClaims.length < MAX_SENTENCE_COUNT ? verifyClaim(draftClaim, story) : null;
    if (!claim || keptClaims.some(({ sentence }) => sentence.text === claim.sentence.text)) return [];
    const takenCount = keptClaims.filter(({ origin }) => origin.article === claim.origin.article).length;
    if (takenCount >= MAX_SENTENCES_PER_ARTICLE) return [];
    keptClaims.push(claim);
    return [citeClaim(claim, story)];
  };

  const summarySentences = draft.summary.flatMap(verifySentence);
  let wordCount = 0;
  const summary = summarySentences.filter(({ text }) => (wordCount += countWords(text)) <= MAX_SUMMARY_WORD_COUNT);
  const paragraphs = [
    summarySentences.slice(summary.length),
    ...draft.fullStory.map((claims) => claims.flatMap(verifySentence)),
  ];
  return { summary, fullStory: paragraphs.filter((sentences) => sentences.length > 0) };
}
