import type { TextRange } from '@elsesaid/domain';

const SPEECH_VERBS = `says?|said|saying|warns?|warned|argues?|insists?|alleges?|tells?|told|believes?|thinks?|suggests?|admits?|
  declares?|predicts?|claims|claimed|finds?|denies|concedes`;
const JUDGEMENT_VERBS = `accus(?:es?|ed|ing)|call(?:s|ed|ing)|slam(?:s|med)?|blast(?:s|ed)?|rips?|brand(?:s|ed)|label(?:s|l?ed)|
  criticis(?:es?|ed)|criticiz(?:es?|ed)|condemn(?:s|ed)?|denounc(?:es?|ed)|decr(?:y|ies)|blam(?:es?|ed)|prais(?:es?|ed)|
  hail(?:s|ed)?|laud(?:s|ed)?|dismiss(?:es|ed)?|describ(?:es?|ed)|urg(?:es?|ed)|vows?|sue[sd]?|charged|convicted|alleged(?:ly)?|
  allegations?|accusations?|apologi[sz]es|according to`;
const SECTION_NAMES =
  'opinion|editorial|analysis|comment|commentary|column|op-ed|review|exclusive|breaking|watch|video|live|update|fact check';

function compilePattern(source: string): RegExp {
  return new RegExp(source.replace(/\n\s*/g, ''), 'giu');
}

const ATTRIBUTION_PATTERNS = [
  // Text in double or single quotation marks; an apostrophe inside a word closes nothing.
  /["“][^"”]*(?:["”]|$)/gu,
  /(?<![\p{L}\p{N}])['‘].*?(?:['’](?![\p{L}\p{N}])|$)/gu,
  // "Minister says the plan is …", up to the end of the sentence or to a contrast that the outlet draws.
  compilePattern(String.raw`(?<=\b(?:${SPEECH_VERBS}|${JUDGEMENT_VERBS})\b).*?(?=[;—]|(?<=\p{L}{4})[.?!] |\bbut\b|$)`),
  // "The plan is …, minister says" and "The plan is …, says minister".
  compilePattern(String.raw`^.*(?=[,:] (?:[^,]*\b(?:${SPEECH_VERBS})\W*$|(?:says?|warns?|according to) ))`),
  // "Minister: the plan is …".
  compilePattern(String.raw`(?<=^(?!(?:${SECTION_NAMES}):|the )(?:[^\s:]+ ){0,3}[^\s:]+:) .*`),
  // "The plan is …: minister".
  /^.*(?=: (?:\S+ )?\S+$)/gu,
];

/** Returns the parts of `headline` that quote or paraphrase someone other than the outlet. */
export function findAttributedRanges(headline: string): TextRange[] {
  return ATTRIBUTION_PATTERNS.flatMap((pattern) =>
    Array.from(headline.matchAll(pattern), ({ 0: text, index }) => ({ start: index, end: index + text.length })),
  );
}
