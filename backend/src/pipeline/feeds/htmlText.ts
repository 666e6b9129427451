import { Parser } from 'htmlparser2';

const BLOCK_TAG = /^(p|div|br|hr|li|ul|ol|dd|dt|h[1-6]|blockquote|pre|tr|section|article|header|footer|aside)$/;
const CELL_TAG = /^t[dh]$/;
const NON_PROSE_TAG = /^(script|style|template|svg|figcaption|button)$/;
// Control characters other than white space, soft hyphens, zero-width spaces and bidirectional overrides.
const INVISIBLE_CHARACTER = /[^\P{Cc}\s]|[\u00ad\u200b\u202a-\u202e\u2066-\u2069]/gu;
// A single space, which is nearly all white space, needs no replacement.
const IRREGULAR_WHITE_SPACE = /\s{2,}|[^\S ]/g;

function cleanText(text: string): string {
  return text.replace(INVISIBLE_CHARACTER, '').replace(IRREGULAR_WHITE_SPACE, ' ').trim().normalize();
}

/** Returns the plain text of each block of `html`. */
export function extractParagraphs(html: string): string[] {
  const paragraphs: string[] = [];
  let paragraph = '';
  let nonProseDepth = 0;
  const handleTag = (tagName: string, depthChange: number) => {
    if (NON_PROSE_TAG.test(tagName)) nonProseDepth += depthChange;
    if (CELL_TAG.test(tagName)) paragraph += ' ';
    if (!BLOCK_TAG.test(tagName)) return;
    paragraphs.push(paragraph);
    paragraph = '';
  };
  new Parser({
    onopentagname: (tagName) => handleTag(tagName, 1),
    onclosetag: (tagName) => handleTag(tagName, -1),
    ontext(text) {
      if (nonProseDepth === 0) paragraph += text;
    },
  }).end(html);
  return [...paragraphs, paragraph].map(cleanText).filter(Boolean);
}

/** Shortens `text` to at most `maxLength` characters, at a word boundary where it has one. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const spaceIndex = text.lastIndexOf(' ', maxLength - 1);
  const keptText = text.slice(0, spaceIndex > 0 ? spaceIndex : maxLength - 1);
  return `${keptText.replace(/\p{Surrogate}$/u, '')}…`;
}
