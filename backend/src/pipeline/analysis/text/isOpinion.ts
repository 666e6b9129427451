import type { SourceArticle } from '../analyzer';
import type { Token } from './parseSentences';

const OPINION_URL_PATTERN =
  /[/.](?:opinions?|op-?eds?|editorials?|comment|commentary|commentisfree|columns?|columnists?|voices)[/.]/i;
const OPINION_TITLE_PATTERN =
  /^(?:opinion|op-ed|editorial|comment|commentary|column)\s*[:|–—-]|[|:(–—-]\s*(?:opinion|op-ed|editorial|commentary)\)?$|^The \w+ view on /i;
const FIRST_PERSON_PATTERN = /^(?:I|me|[Mm]y|[Ww]e|[Oo]ur)$/;
const OBLIGATION_PATTERN = /^(?:should|must|ought)$/;
const ATTRIBUTION_PATTERN = /^(?:said|says|told|[Aa]ccording)$/;
const MIN_FIRST_PERSON_COUNT = 4;
const MIN_OBLIGATION_COUNT = 2;
const MIN_ARGUMENT_TO_ATTRIBUTION_RATIO = 4;

/**
 * True when the outlet labels the article as opinion, or when `narrationTokens`, its words outside quotations, argue
 * in the first person far more often than they cite a source.
 */
export function isOpinion({ url, title }: SourceArticle, narrationTokens: Token[]): boolean {
  if (OPINION_URL_PATTERN.test(url) || OPINION_TITLE_PATTERN.test(title)) return true;
  const countMatches = (pattern: RegExp) => narrationTokens.filter(({ text }) => pattern.test(text)).length;
  const firstPersonCount = countMatches(FIRST_PERSON_PATTERN);
  if (firstPersonCount < MIN_FIRST_PERSON_COUNT) return false;
  const obligationCount = countMatches(OBLIGATION_PATTERN);
  return (
    obligationCount >= MIN_OBLIGATION_COUNT &&
    firstPersonCount + obligationCount >= MIN_ARGUMENT_TO_ATTRIBUTION_RATIO * countMatches(ATTRIBUTION_PATTERN)
  );
}
