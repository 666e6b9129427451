import type { TextRange } from '@elsesaid/domain';
import { findRanges } from './findRanges';

/** Returns a group that matches any of the whitespace-separated `words` as a whole word. */
function joinAlternatives(words: string): string {
  return String.raw`\b(?:${words.trim().split(/\s+/).join('|')})\b`;
}

const SPEECH_VERB = joinAlternatives(`
  admits? alleges? argues? believes? claimed claims concedes declares? denies finds? insists? predicts? said saying
  says? suggests? tells? thinks? told warned warns?
`);

/** Words after which a headline gives someone's charge or verdict. */
const JUDGEMENT_WORD = joinAlternatives(`
  according accusations? accused accuses? accusing allegations? alleged allegedly apologi[sz]es blamed blames? blasted
  blasts? branded brands called calling calls charged condemned condemns? convicted critici[sz]ed critici[sz]es? decries
  decry denounced denounces? described describes? dismissed dismisses hailed hails? labell?ed labels lauded lauds?
  praised praises? rips? slammed slams? sued sues? urged urges? vows?
`);

/** Words before a colon that name no speaker. */
const SECTION_LABEL = joinAlternatives(`
  analysis breaking column comment commentary editorial exclusive fact live op-ed opinion review the update video watch
`);

const ATTRIBUTION_PATTERNS = [
  // Text in double quotation marks.
  /["“][^"”]*(?:["”]|$)/gu,
  // Text in single quotation marks, which an apostrophe inside a word neither opens nor closes.
  /(?<![\p{L}\p{N}])['‘].*?(?:['’](?![\p{L}\p{N}])|$)/gu,
  // "Minister says the plan is …", up to the end of the sentence or to a contrast that the outlet draws.
  new RegExp(String.raw`(?:${SPEECH_VERB}|${JUDGEMENT_WORD}).*?(?=[;—]|(?<=\p{L}{4})[.?!] |\bbut\b|$)`, 'giu'),
  // "The plan is …, minister says" and "The plan is …, says minister".
  new RegExp(String.raw`^.*(?=[,:] (?:[^,]*${SPEECH_VERB}\W*$|(?:says?|warns?|according to) ))`, 'giu'),
  // "Minister: the plan is …", for a speaker of up to five words.
  new RegExp(String.raw`: (?<=^(?!${SECTION_LABEL})(?:[^\s:]+ ){0,4}[^\s:]+: ).*`, 'giu'),
  // "The plan is …: minister", for a speaker of up to three words.
  /^.*(?=: (?:\S+ ){0,2}\S+$)/gu,
];

/** Returns the parts of `headline` that quote or paraphrase someone other than the outlet. */
export function findAttributedRanges(headline: string): TextRange[] {
  return ATTRIBUTION_PATTERNS.flatMap((pattern) => findRanges(headline, pattern));
}
