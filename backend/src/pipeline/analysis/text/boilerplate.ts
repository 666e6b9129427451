const DATELINE_PATTERNS = [
  // "LONDON (Reuters) - ", "Washington (CNN) " and "(AP) — "
  /^(?:\p{Lu}[\p{L}.,/' ]{0,40}(?: \d{1,2})? )?\(\p{Lu}[\p{L}. ]{1,25}\) ?(?:[-–—]+ ?|(?=[\p{Lu}"“]))/u,
  // "PORT ALDERN, Maine — " and "NEW DELHI: "
  /^\p{Lu}{3}[\p{Lu}./' ]{0,30}(?:, [\p{L}. ]{2,25}\d{0,2})?(?: ?[–—] ?| ?--+ ?| - |: )(?=[\p{Lu}"“])/u,
  // "Nairobi, Kenya -- "
  /^\p{Lu}\p{Ll}+(?: \p{Lu}\p{Ll}+)?(?:, \p{Lu}[\p{L}.]+(?: \p{Lu}\p{Ll}+)?)? (?:--|[–—]) (?=\p{Lu}[^–—]{20})(?!.* -- )/u,
  // "Geneva [Switzerland], March 21 : "
  /^\p{Lu}[\p{L} [\]]{2,40}, \p{Lu}\p{Ll}{2,8}\.? \d{1,2}(?: \(\w+\))? ?: /u,
  // List bullets
  /^[-–—•*·]+ ?/,
];

const BOILERPLATE_PATTERNS = [
  // Captions and credits
  /\b(?:getty images|(?:image|media|photo|toggle) (?:caption|copyright|credit|source)|(?:file|ap) photo|photo(?:graph)? by|pictured|shutterstock)\b/i,
  /^(?:file|photo|image|video|watch|listen|related|read|also read|see also|more|update|correction|editor['’]s note)\b ?[-–—:]/i,
  /\b(?:[Pp]hoto(?:graph)?|[Cc]redit|Source): |\/ ?(?:AP|AFP|EPA|Reuters|REUTERS)\b|\b(?:REUTERS|AFP|AP) ?\/|[,(] ?(?:left|right|cent(?:er|re))[,)]/,
  /\b(?:speaks|attends|poses?|arrives|gestures|walks?|stands?|holds?|listens|waves|is seen|are seen)\b.{0,400}\b\d{1,2}, 20\d\d\.?$/,
  /^\p{Lu}\p{Ll}{2,8}\.? \d{1,2}, 20\d\d: /u,
  // Promotion and legal text
  /\b(?:newsletters?|your inbox|click here|read more|continue reading|sign up (?:for|to|here)|subscribe (?:to|now|for|today)|follow us)\b/i,
  /\b(?:all rights reserved|cookie policy|your browser|contributed to this|reporting by|editing by|this (?:story|article|post|transcript))\b/i,
  /©|^copyright\b|\{\{|https?:\/\/|www\.|pic\.twitter|\S@[\w-]+\.\w| \| /i,
  // The time and author of a live blog's entry
  /\b\d\d:\d\d, \p{Lu}\p{Ll}+ \p{Lu}/u,
  // Bylines, and link text that is set in capitals
  /^By \p{Lu}\S+ \p{Lu}|\b\p{Lu}{4,}[,:]? \p{Lu}{2,} \p{Lu}{2,} \p{Lu}{2,}|\bMORE\b/u,
];

/** Removes the place and agency, or the bullet, that precedes a paragraph's first sentence. */
export function removeDateline(paragraph: string): string {
  return DATELINE_PATTERNS.reduce((text, pattern) => text.replace(pattern, ''), paragraph);
}

/** True for a caption, credit, byline, promotion or legal notice. */
export function isBoilerplate(paragraph: string): boolean {
  return BOILERPLATE_PATTERNS.some((pattern) => pattern.test(paragraph));
}
