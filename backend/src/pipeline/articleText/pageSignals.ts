const DECLARED_PAYWALL = [
  /isAccessibleForFree\\?"\s*:\s*\\?"?false/i,
  /<meta(?=[^>]{0,200}isAccessibleForFree)[^>]{0,200}content=["']?false/i,
  /<meta(?=[^>]{0,200}content_tier)[^>]{0,200}content=["']?(locked|metered)/i,
];

const ACCESS_PROMPT = new RegExp(
  [
    '(subscribe|subscription|sign in|log in|sign up|register|account|member)[^.!?]{0,60} to (continue|keep) reading',
    '(subscribe|sign in|log in|register|free account)[^.!?]{0,30} to (read|unlock|access) (the|this) (full|rest|article|story)',
    'to (continue|keep) reading[^.!?]{0,40}(subscri|sign in|log in|sign up|register)',
    '(continue|keep) reading (this (article|story) )?with a',
    '(article|story|content|post) is (only |reserved |available |exclusive |exclusively )*(for|to) (our |paid |paying )*(subscribers|members)',
    "you('ve|’ve| have) (reached|used|read) [^.!?]{0,30}(limit|free (articles|stories))",
    'already (a subscriber|subscribed)\\?',
  ].join('|'),
  'i',
);

const INTERSTITIAL_TEXT =
  /we (and our[^.]{0,30} partners )?use cookies|(accept|reject) all( cookies|$)|your (privacy|cookie) (choices|settings|preferences)|enable (javascript and )?cookies|(verify|confirm) (that )?you are (a )?human|not available in your (region|country)/i;

const NON_ARTICLE_PATH =
  /\/(live|liveblog|live-(blog|news|updates)|videos?|av|watch|audio|podcasts?|gallery|galleries)\/|live-updates/i;
const NON_ARTICLE_MARKUP = [
  /"@type"\s*:\s*\[?\s*"LiveBlogPosting"/,
  /<meta(?=[^>]{0,200}og:type)[^>]{0,200}content=["']?(video|music)/i,
];

const PAYWALL_CONTAINER_NAME =
  /pay-?wall|reg(istration)?-?wall|content-?gate|(premium|locked|gated|truncated)[-_]*content/i;
const CONTINUATION_LABEL = /^\W*((continue|keep) reading|read the (full|rest of the) (story|article))\W*$/i;

const DECLARED_READING_MINUTES = [
  /"timeRequired"\s*:\s*"PT(\d+)M/,
  /<meta(?=[^>]{0,200}twitter:data\d)[^>]{0,200}(?:content|value)=["'](\d+) min/i,
];
// Publishers assume 200 to 300 words a minute, and round up.
const MIN_WORDS_PER_MINUTE = 180;

/** True when the publisher marks the page as paid; its markup may then hold text that a reader is not shown. */
export const declaresPaywall = (html: string) => DECLARED_PAYWALL.some((pattern) => pattern.test(html));

/** True for a request to subscribe or sign in before reading on. */
export const isAccessPrompt = (paragraph: string) => ACCESS_PROMPT.test(paragraph);

/** True for the text of a consent form, a bot check or a regional block. */
export const isInterstitialText = (paragraph: string) => INTERSTITIAL_TEXT.test(paragraph);

/** True for a live blog or a video, audio or gallery page, whose text is only part of the report. */
export function isNonArticlePage(html: string, url: string): boolean {
  return NON_ARTICLE_PATH.test(new URL(url).pathname) || NON_ARTICLE_MARKUP.some((pattern) => pattern.test(html));
}

/** The length that the page's metadata states for the article, in words or as a reading time; 0 without either. */
export function getDeclaredWordCount(html: string): number {
  const readNumber = (pattern: RegExp) => Number(pattern.exec(html)?.[1] ?? 0);
  const readingMinutes = Math.max(...DECLARED_READING_MINUTES.map(readNumber));
  return Math.max(readNumber(/"wordCount"\s*:\s*"?(\d+)/), (readingMinutes - 1) * MIN_WORDS_PER_MINUTE);
}

/** True for a container that a script fills with a paywall, or a control that leads to the rest of a text. */
export function hasTeaserMarkup(document: Document): boolean {
  const isPaywallContainer = (element: Element) => PAYWALL_CONTAINER_NAME.test(`${element.id} ${element.className}`);
  const isContinuationControl = (element: Element) => CONTINUATION_LABEL.test(element.textContent ?? '');
  return (
    [...document.querySelectorAll('[id], [class]')].some(isPaywallContainer) ||
    [...document.querySelectorAll('a, button')].some(isContinuationControl)
  );
}

/** True when the page links to a second page of itself. */
export function hasNextPage(document: Document, url: string): boolean {
  const articlePath = new URL(url).pathname.replace(/(\.\w+|\/)$/, '');
  return [...document.querySelectorAll('[rel~="next"]')].some((link) => {
    const href = link.getAttribute('href') ?? '';
    return URL.canParse(href, url) && new URL(href, url).pathname.startsWith(articlePath);
  });
}
