import { removeDateline } from '../text/boilerplate';
import { type ArticleSentence, getNarrationTokens } from '../text/parseArticle';
import { countWords, isName, isVerb, type Token } from '../text/parseSentences';
import { isDangling } from './references';

const MIN_WORD_COUNT = 7;
const MAX_WORD_COUNT = 65;
const MIN_NARRATION_SHARE = 0.55;

/** A connective that can be cut without changing what the sentence states. */
export const CONNECTIVE_PATTERN =
  /^(?:(?:But|And|Yet),?|(?:However|Meanwhile|Meantime|Still|Also|Additionally|Moreover|Furthermore|Separately|Nevertheless|Nonetheless|Indeed|Notably|Elsewhere|In addition|In fact|For example|For instance|At the same time|In the meantime),) /;
const DEPENDENT_PATTERNS = [
  /^(?:So|Or|Then|Thus|Hence|Instead|Rather|Otherwise|Similarly|Likewise|Such|Others?|Both|Neither|Either|Each|Here|Now|Later|Afterwards?|Even|Not|Nor|Plus|Also|Still|Meanwhile|Meantime|However|Because|Which|What|Why|How|If|Asked|Again|Like|Unlike)\b/,
  /^(?:When asked|Of course|As a result|In (?:response|turn|contrast|return|other|short|all|doing so)|By (?:then|contrast|comparison)|On the other|At one point|For (?:now|\w+ part))\b/,
  /^(?:The (?:latter|former,|rest|same|other|two|three|pair)|(?:Some|Many|Most|One|None|All|Several) (?:of th[eo][ms]e?|are|were|have|had|said|say))\b/,
  /^(?:\S+ ){0,3}(?:later|earlier|after|afterwards?),|^(?:\S+ ){0,2}(?:hours|days|weeks|months|years) (?:earlier|later)\b/i,
  /^(?:First|Second|Third|Finally|Last)(?:ly)?, |^(?:A|The) (?:reminder|look at)\b|^(?:Some|Many|Most) (?:will|would|also)\b/,
  // A number that has lost its noun: "none of the four has", "18 percent had been restored"
  /\bthe (?:two|three|four|five|six) (?:ha[sd]|have|were|are)\b|(?:^|, )(?:[Oo]nly |[Aa]bout )?[\d.]+(?:%| per ?cent)? (?:ha[sd]|have|w(?:as|ere)|said)\b/,
];
/** Such words point back, unless the sentence is the first of its article. */
const BACK_REFERENCE_PATTERNS = [
  /\b(?:since then|the above|such (?!as\b)|at the time(?! of)|(?:do|did|done|doing) so|a (?:short )?while ago|the other [$£€\d]|as well\.|, too\.|either\.)/i,
  /^(?:Another|(?:A|The) (?:second|third|fourth|fifth))\b(?![ -]of)|^The (?:\w+ ){1,2}then |^The (?:four|five|six) /,
];
/** A caption describes a scene in the present tense, or gives its full date. */
const CAPTION_PATTERN =
  / (?:as|during|near|outside) | (?:float|lie|stand|sit|walk|gather|wait|pose|march|cheer|drive|ride)s? (?:on|in|at|by|along|past|through) |\b\d{1,2}, 20\d\d\b/;
const NEWS_TENSE_PATTERN =
  /^(?:has|have|had|was|were|did|will|would|could|can|says?|remains?|faces?|comes?|plans?|expects?|wants?|shows?)$/;
/** The writer's own verdict, in a piece that is not marked as opinion. */
const COMMENTARY_PATTERN =
  /\b(?:no (?:question|doubt|wonder|surprise)|of course|in case \w+ (?:\w+ )?(?:forgot|missed)|make no mistake|evidently|obviously|frankly|(?:un)?fortunately|sadly|senselessly|shamefully|foolishly|outrageously|predictably|to be (?:sure|fair|clear)|needless to say)\b/i;
const CASUALTY_PATTERN = /\b(?:died|killed|injured|wounded)\b/;
const YEAR_PATTERN = /\b(?:19|20)\d\d\b/;
const STATEMENT_PATTERN = /^[\p{L}\d][^?!]*\.["”’']?$/u;
const PERSONAL_PATTERN = /^(?:I|me|[Mm]y|[Ww]e|us|[Oo]ur|[Yy]our?|Let|[Pp]lease)$/;

function hasBalancedMarks({ text, start, paragraph }: ArticleSentence): boolean {
  const end = start + text.length;
  const splitsQuotation = paragraph.quotations.some(
    (range) => (range.start <= start && range.end > start) || (range.start < end && range.end >= end),
  );
  const countMatches = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  return !splitsQuotation && countMatches(/["“”]/g) % 2 === 0 && countMatches(/\(/g) === countMatches(/\)/g);
}

function isCaption(text: string, tokens: Token[]): boolean {
  const isNewsTense = (token: Token, index: number) => {
    const isPast =
      token.partOfSpeech === 'VERB' && token.text.toLowerCase() !== token.lemma && !/(?:s|ing)$/.test(token.text);
    const isPresentPassive = /^(?:is|are)$/.test(tokens[index - 1]?.text ?? '');
    return NEWS_TENSE_PATTERN.test(token.text) || (isPast && !isPresentPassive);
  };
  const isProgressive = /\b(?:is|are) (?:\w+ing|set|expected|due)\b/.test(text);
  return CAPTION_PATTERN.test(text) && !isProgressive && !tokens.some(isNewsTense);
}

/** False for a command, and for a list item whose only verbs are participles. */
function hasMainVerb(tokens: Token[]): boolean {
  const [first] = tokens;
  if (first && isVerb(first) && first.text.toLowerCase() === first.lemma) return false;
  return tokens.some((token, index) => {
    const isModifier =
      /^(?:CCONJ|DET|ADP)$/.test(tokens[index - 1]?.partOfSpeech ?? '') && token.partOfSpeech === 'VERB';
    return isVerb(token) && !isModifier && !token.text.endsWith('ing');
  });
}

/** True for "Ana Ruiz, the mayor, said.", which is left when its quotation was split off. */
function isBareAttribution({ tokens }: ArticleSentence): boolean {
  return tokens.find(isVerb) === tokens.at(-2) && tokens.at(-2)?.lemma === 'say';
}

/** True for casualties that only the previous sentence dates, which would read as today's without it. */
function isUndatedPastToll({ text, article, index, paragraph }: ArticleSentence): boolean {
  const previous = article.sentences[index - 1];
  const followsYear = previous?.paragraph === paragraph && YEAR_PATTERN.test(previous.text);
  return followsYear && CASUALTY_PATTERN.test(text) && !YEAR_PATTERN.test(text);
}

/** Nothing precedes an article's first sentence, so once it has named someone, its pronouns refer within it. */
function hasOutsideReference({ article, proseIndex, text }: ArticleSentence, tokens: Token[]): boolean {
  const isLead = proseIndex === 0;
  if (!isLead && BACK_REFERENCE_PATTERNS.some((pattern) => pattern.test(text))) return true;
  const nameIndex = isLead ? tokens.findIndex(isName) : -1;
  return tokens
    .slice(0, nameIndex === -1 ? undefined : nameIndex)
    .some((_, index) => isDangling(tokens, index, article));
}

/** True for a statement in the outlet's own voice that needs no earlier sentence for its pronouns and connectives. */
export function isStandalone(sentence: ArticleSentence): boolean {
  const text = sentence.text.replace(CONNECTIVE_PATTERN, '').replace(/^./, (letter) => letter.toUpperCase());
  const wordCount = countWords(text);
  if (wordCount < MIN_WORD_COUNT || wordCount > MAX_WORD_COUNT) return false;
  if (!STATEMENT_PATTERN.test(text) || !hasBalancedMarks(sentence)) return false;
  if (DEPENDENT_PATTERNS.some((pattern) => pattern.test(text)) || removeDateline(text) !== text) return false;

  const connectiveLength = sentence.text.length - text.length;
  const tokens = getNarrationTokens(sentence).filter(({ start }) => start >= connectiveLength);
  return (
    tokens.length >= MIN_NARRATION_SHARE * sentence.tokens.length &&
    hasMainVerb(tokens) &&
    !isBareAttribution(sentence) &&
    !isUndatedPastToll(sentence) &&
    !isCaption(text, tokens) &&
    !COMMENTARY_PATTERN.test(tokens.map((token) => token.text).join(' ')) &&
    !tokens.some((token) => PERSONAL_PATTERN.test(token.text)) &&
    !hasOutsideReference({ ...sentence, text }, tokens)
  );
}
