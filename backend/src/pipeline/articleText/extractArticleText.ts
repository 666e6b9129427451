import { splitSearchWords } from '@elsesaid/domain';
import { Readability } from '@mozilla/readability';
import { parseHTML } from 'linkedom';
import { extractParagraphs, truncateText } from '../feeds/htmlText';
import {
  declaresPaywall,
  getDeclaredWordCount,
  hasNextPage,
  hasTeaserMarkup,
  isAccessPrompt,
  isInterstitialText,
  isNonArticlePage,
} from './pageSignals';

const MIN_FULL_WORD_COUNT = 150;
// Many sites have teaser markup on every page, so it counts only against a text as short as a teaser.
const MAX_TEASER_WORD_COUNT = 400;
const MAX_BODY_LENGTH = 100_000;
const MAX_ELEMENT_COUNT = 20_000;
// Readability's time grows with the square of the nesting depth.
const MAX_ELEMENT_DEPTH = 200;
const MIN_DECLARED_WORD_SHARE = 0.8;
const MIN_HEADLINE_WORD_SHARE = 0.25;
const STEM_LENGTH = 5;
const STOP_WORDS = new Set(
  'about after from have into more over said says than that their they this what when will with your'.split(' '),
);
const OPENING_TAG = /<[a-z]/gi;
const SCRIPT_NOTICE = /please enable javascript/i;
const TRAILING_ELLIPSIS = /(…|\.\.\.)\]?$/;

export interface ArticleText {
  /** Paragraphs separated by blank lines. */
  body: string;
  /** False on any sign that the report goes on, because only a complete text can show an omission. */
  isComplete: boolean;
}

function listStems(text: string): string[] {
  const words = splitSearchWords(text).filter((word) => word.length > 3 && !STOP_WORDS.has(word));
  return words.map((word) => word.slice(0, STEM_LENGTH));
}

/** False for a home page, an error page or a consent form that is served in the article's place. */
function matchesHeadline(body: string, headline: string): boolean {
  const bodyStems = new Set(listStems(body));
  const headlineStems = listStems(headline);
  return headlineStems.filter((stem) => bodyStems.has(stem)).length >= headlineStems.length * MIN_HEADLINE_WORD_SHARE;
}

function measureDepth(document: Document): number {
  let depth = 0;
  for (let level = [...document.children]; level.length > 0; depth++) {
    level = level.flatMap((element) => [...element.children]);
  }
  return depth;
}

function extractContentBlocks(document: Document): string[] {
  // A block that is one link advertises another article, whose headline is no part of this report.
  for (const link of document.querySelectorAll('a')) {
    const block = link.closest('p, li');
    if (block?.textContent?.trim() === link.textContent?.trim()) block?.remove();
  }
  return extractParagraphs(new Readability(document).parse()?.content ?? '');
}

/** Returns the report on the page at `url`, or null when the page is paywalled or is not that report. */
export function extractArticleText(html: string, { url, title }: { url: string; title: string }): ArticleText | null {
  if (declaresPaywall(html) || (html.match(OPENING_TAG)?.length ?? 0) > MAX_ELEMENT_COUNT) return null;
  // Text behind a prompt may be in the markup and hidden by a style, so none of the page is used.
  if (extractParagraphs(html).some(isAccessPrompt)) return null;

  const { document } = parseHTML(html);
  if (!document.querySelector('body') || measureDepth(document) > MAX_ELEMENT_DEPTH) return null;
  // Readability removes elements from the document, so these checks run first.
  const isPaginated = hasNextPage(document, url);
  const minWordCount = Math.max(
    hasTeaserMarkup(document) ? MAX_TEASER_WORD_COUNT : MIN_FULL_WORD_COUNT,
    getDeclaredWordCount(html) * MIN_DECLARED_WORD_SHARE,
  );
  const blocks = extractContentBlocks(document);
  const paragraphs = blocks.filter(
    (block) => block !== title && !SCRIPT_NOTICE.test(block) && !isInterstitialText(block),
  );
  const body = truncateText(paragraphs.join('\n\n'), MAX_BODY_LENGTH);
  if (!body || !matchesHeadline(body, title)) return null;

  const isComplete =
    body.split(/\s+/).length >= minWordCount &&
    !TRAILING_ELLIPSIS.test(body) &&
    !blocks.some(isInterstitialText) &&
    !isPaginated &&
    !isNonArticlePage(html, url);
  return { body, isComplete };
}
