import type { TextRange } from '@elsesaid/domain';
import { findRanges } from './findRanges';

/** Returns a group that matches any of the whitespace-separated `words` as a whole word. */
function joinAlternatives(words: string): string {
  return String.raw`\b(?:${words.trim().split(/\s+/).join('|')})\b`;
}

const SPEECH_VERB = joinAlternatives(`
  admits? alleges? argues? believes? claimed claims concedes concludes declares? denies finds? insists? predicts?
  said saying says? suggests? tells? testifies thinks? told warned warns?
`);

/** Words after which a headline gives someone's charge or verdict. */
const JUDGEMENT_WORD = joinAlternatives(`
  according accusations? accused accuses? accusing allegations? alleged allegedly apologi[sz]es assails? bashes berates
  blamed blames? blasted blasts? branded brands called calling calls charged chides condemned condemns? convicted
  critici[sz]ed critici[sz]es? decries decry denounced denounces? described describes? dismissed dismisses faults hailed
  hails? labell?ed labels lambasts? lauded lauds? praised praises? rebukes? rips? scolds slammed slams? sued sues? touts
  urged urges? vows?
`);

/** Words before a colon that name no speaker. */
const SECTION_LABEL = joinAlternatives(`
  analysis breaking column comment commentary editorial exclusive fact live op-ed opinion review the update video watch
`);

const ATTRIBUTION_END = String.raw`[;—]|(?<=\p{L}{4})[.?!] |\b(?:but|without evidence)\b|$`;

const ATTRIBUTION_PATTERNS = [
  // Text in double quotation marks.
  /["“][^"”]*(?:["”]|$)/gu,
  // Text in single quotation marks, which an apostrophe inside a word neither opens nor closes.
  /(?<![\p{L}\p{N}])['‘].*?(?:['’](?![\p{L}\p{N}])|$)/gu,
  // "Minister says the plan is …", up to the end of the sentence or to a contrast that the outlet draws.
  new RegExp(String.raw`(?:${SPEECH_VERB}|${JUDGEMENT_WORD}).*?(?=${ATTRIBUTION_END})`, 'giu'),
  // "The plan is …, minister says" and "The plan is …, says minister".
  new RegExp(
    String.raw`^.*(?=[,:] (?:[^,]*(?:${SPEECH_VERB}| rules| shows)\W*$|(?:says?|warns?|according to) ))`,
    'giu',
  ),
  // "Minister: the plan is …", for a speaker of up to five words. A quotation names no speaker.
  new RegExp(String.raw`: (?<=^(?!${SECTION_LABEL}|['‘"“])(?:[^\s:]+ ){0,4}[^\s:]+: ).*`, 'giu'),
  // "The plan is …: minister", for a speaker of up to three words.
  /^.*(?=: (?:\S+ ){0,2}\S+$)/gu,
];

/** Returns the parts of `headline` that quote or paraphrase someone other than the outlet. */
export function findAttributedRanges(headline: string): TextRange[] {
  return ATTRIBUTION_PATTERNS.flatMap((pattern) => findRanges(headline, pattern));
}
