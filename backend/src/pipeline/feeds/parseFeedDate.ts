// An ambiguous abbreviation has its RFC 822 meaning (CST), or else its most common one in feeds (BST, IST).
const ABBREVIATIONS_BY_OFFSET = {
  '-1000': 'HST',
  '-0900': 'AKST',
  '-0800': 'PST AKDT',
  '-0700': 'PDT MST',
  '-0600': 'MDT CST',
  '-0500': 'CDT EST',
  '-0400': 'EDT AST',
  '-0330': 'NST',
  '-0300': 'ADT BRT ART',
  '-0230': 'NDT',
  '+0000': 'Z UT UTC GMT WET',
  '+0100': 'BST CET WEST WAT',
  '+0200': 'CEST EET SAST CAT',
  '+0300': 'EEST MSK EAT IDT',
  '+0500': 'PKT',
  '+0530': 'IST',
  '+0700': 'WIB ICT',
  '+0800': 'SGT HKT AWST PHT MYT',
  '+0900': 'JST KST',
  '+0930': 'ACST',
  '+1000': 'AEST',
  '+1030': 'ACDT',
  '+1100': 'AEDT',
  '+1200': 'NZST',
  '+1300': 'NZDT',
};
const OFFSET_BY_ABBREVIATION = new Map(
  Object.entries(ABBREVIATIONS_BY_OFFSET).flatMap(([offset, names]) => names.split(' ').map((name) => [name, offset])),
);

const MAX_DATE_LENGTH = 100;
const MONTH = '(JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)[A-Z]*\\.?';
// Date.parse finds a date in almost any text, so only these unambiguous forms reach it.
const CALENDAR_DATE = new RegExp(
  `^\\d{4}[-/]\\d\\d?[-/]\\d\\d?|\\d\\d?[ -]${MONTH},?[ -]\\d{2,4}(?!:)\\b|${MONTH} \\d\\d?,? (\\d{4}|.* \\d{4}$)`,
);
const ZONE_AFTER_TIME =
  /(?<=\d:\d\d(?:\.\d+)?(?: ?[AP]M)?) ?(?:(?:GMT|UTC)? ?([+-]\d\d?)(?::?(\d\d))?|(?![AP]M)([A-Z]+))\b/;

/** Returns the instant that `text` names, in UTC when it has no zone, or null when it is unreadable or ambiguous. */
export function parseFeedDate(text: string | undefined): number | null {
  if (!text || text.length > MAX_DATE_LENGTH) return null;
  const dateText = text
    .toUpperCase()
    .replace(/\(.*\)|\bAT\b|-(?= )|(?<=\d)(ST|ND|RD|TH)\b/g, '')
    .replace(/(?<=\d)T(?=\d)|\s+/g, ' ')
    .trim();
  if (!CALENDAR_DATE.test(dateText)) return null;

  const [, hours = '+0', minutes = '00', abbreviation] = ZONE_AFTER_TIME.exec(dateText) ?? [];
  const offset = abbreviation ? OFFSET_BY_ABBREVIATION.get(abbreviation) : `${hours}:${minutes}`;
  if (!offset) return null;
  const instant = Date.parse(`${dateText.replace(ZONE_AFTER_TIME, '')} GMT${offset}`);
  // Publishing systems write the epoch or year 1 for an unset date.
  return instant > 0 && !dateText.startsWith('0001') ? instant : null;
}
