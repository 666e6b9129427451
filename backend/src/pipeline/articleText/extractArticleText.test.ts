import { expect, it } from 'vitest';
import { PAGE_PARAGRAPHS, PAGE_TITLE, renderPage } from '../../../test/articlePageFixtures';
import { extractArticleText } from './extractArticleText';

const extractText = (html, path = '/world/docks') =>
  extractArticleText(html, { url: `https://news.example${path}`, title: PAGE_TITLE });
const renderJsonLd = (data) => `<script type="application/ld+json">${JSON.stringify(data)}</script>`;

it.each([
  { name: 'a plain page', page: {} },
  { name: 'a cookie banner in the footer', page: { footer: '<footer>We use cookies on this site.</footer>' } },
  {
    name: 'a link to another article',
    page: { paragraphs: [...PAGE_PARAGRAPHS, '<a href="/x">Ferry fares rise</a>'] },
  },
  { name: 'a video notice', page: { paragraphs: ['To view this, please enable JavaScript.', ...PAGE_PARAGRAPHS] } },
  { name: 'a link to the next post', page: { head: '<link rel="next" href="/world/ferries">' } },
  { name: 'a fitting reading time', page: { head: renderJsonLd({ timeRequired: 'PT2M' }) } },
  { name: 'a free-access declaration', page: { head: renderJsonLd({ isAccessibleForFree: true }) } },
])('returns exactly the report, as complete, from $name', ({ page }) => {
  expect(extractText(renderPage(page))).toEqual({ body: PAGE_PARAGRAPHS.join('\n\n'), isComplete: true });
});

it.each([
  { name: 'a short text', page: { paragraphs: PAGE_PARAGRAPHS.slice(0, 3) } },
  { name: 'a text that trails off', page: { paragraphs: [...PAGE_PARAGRAPHS, 'The harbour master said that…'] } },
  { name: 'a text shorter than declared', page: { head: renderJsonLd({ wordCount: 900 }) } },
  { name: 'a text shorter than its reading time', page: { head: '<meta name="twitter:data2" content="6 minutes">' } },
  { name: 'a teaser above an empty paywall container', page: { footer: '<div id="article-paywall"></div>' } },
  { name: 'a teaser above a continuation button', page: { footer: '<button>Continue reading ›</button>' } },
  { name: 'the first of several pages', page: { head: '<link rel="next" href="?page=2">' } },
  { name: 'a live blog by its markup', page: { head: renderJsonLd({ '@type': 'LiveBlogPosting' }) } },
  { name: 'a live blog by its path', path: '/world/live/docks' },
  { name: 'a video page', page: { head: '<meta property="og:type" content="video.other">' } },
  {
    name: 'a text mixed with a consent form',
    page: { paragraphs: ['We and our 80 partners use cookies.', ...PAGE_PARAGRAPHS] },
  },
])('marks $name incomplete', ({ page, path }) => {
  expect(extractText(renderPage(page), path).isComplete).toBe(false);
});

it.each([
  { name: 'a paywall in JSON-LD', page: { head: renderJsonLd({ isAccessibleForFree: 'False' }) } },
  { name: 'a paywall in microdata', page: { head: '<meta content="false" itemprop="isAccessibleForFree">' } },
  { name: 'a metered content tier', page: { head: '<meta property="article:content_tier" content="metered">' } },
  { name: 'a subscription prompt', page: { footer: '<aside>Subscribe now to continue reading.</aside>' } },
  { name: 'a subscribers-only notice', page: { footer: '<div>This article is only for subscribers</div>' } },
  { name: 'an article limit', page: { footer: '<div>You’ve reached your monthly limit.</div>' } },
  {
    name: 'a consent form alone',
    page: { paragraphs: Array(30).fill('Vendors may store identifiers on your device.') },
  },
  { name: 'too many elements', page: { footer: '<br>'.repeat(30_000) } },
  { name: 'too deep nesting', page: { footer: '<div>'.repeat(300) } },
])('reads nothing from a page with $name', ({ page }) => {
  expect(extractText(renderPage(page))).toBeNull();
});

it.each(['', 'Service unavailable'])('reads nothing from the body "%s"', (html) => {
  expect(extractText(html)).toBeNull();
});

it('counts a long text as complete despite a paywall container', () => {
  const paragraphs = [...PAGE_PARAGRAPHS, ...PAGE_PARAGRAPHS, ...PAGE_PARAGRAPHS];
  expect(extractText(renderPage({ paragraphs, footer: '<div class="paywall"></div>' })).isComplete).toBe(true);
});
