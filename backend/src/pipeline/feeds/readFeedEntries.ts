import { type AnyFeed, type AtomFeed, DetectError, type JsonFeed, parseFeed, type RssFeed } from 'feedsmith';
import { FetchError } from './fetchError';

const MAX_FEED_ITEM_COUNT = 500;
const HTML_DOCUMENT_START = /^\s*<(!doctype html|html)/i;
const JSON_FEED_MARKER = 'jsonfeed.org';
const XML_FEED_END = /<\/(\w+:)?(rss|feed|rdf)\s*>/i;

/** An item in any feed format, with its fields as the publisher wrote them. */
export interface FeedEntry {
  title?: string;
  link?: string;
  date?: string;
  summary?: string;
  imageLink?: string;
  /** The `xml:base` values in force, outermost first. */
  baseLinks: (string | undefined)[];
}

type RssItem = RssFeed.Item<string>;

function findMediaImage(media: RssItem['media']): string | undefined {
  const contents = [...(media?.contents ?? []), ...(media?.groups?.[0]?.contents ?? [])];
  const images = contents.filter(({ medium, type }) => (medium ?? type ?? 'image').startsWith('image'));
  const widestImage = images.toSorted((first, second) => (second.width ?? 0) - (first.width ?? 0))[0];
  return widestImage?.url ?? media?.thumbnails?.[0]?.url;
}

function readRssItem(item: RssItem, feedBaseLink?: string): FeedEntry {
  const guidLink =
    item.guid?.isPermaLink !== false && item.guid?.value?.startsWith('http') ? item.guid.value : undefined;
  return {
    title: item.title ?? item.dc?.titles?.[0],
    link: item.feedburner?.origLink ?? item.link ?? guidLink,
    date: item.pubDate ?? item.dc?.dates?.[0] ?? item.atom?.published ?? item.atom?.updated,
    summary: item.description ?? item.content?.encoded,
    imageLink: findMediaImage(item.media) ?? item.enclosures?.find(({ type }) => type?.startsWith('image/'))?.url,
    baseLinks: [feedBaseLink, item.xml?.base],
  };
}

function readAtomEntry(entry: AtomFeed.Entry<string>, feedBaseLink?: string): FeedEntry {
  return {
    title: entry.title?.value,
    link: entry.feedburner?.origLink ?? entry.links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
    date: entry.published ?? entry.updated,
    summary: entry.summary?.value ?? entry.content?.value,
    imageLink: findMediaImage(entry.media) ?? entry.links?.find(({ type }) => type?.startsWith('image/'))?.href,
    baseLinks: [feedBaseLink, entry.xml?.base],
  };
}

function readJsonItem(item: JsonFeed.Item<string>): FeedEntry {
  return {
    title: item.title,
    link: item.url,
    date: item.date_published ?? item.date_modified,
    summary: item.summary ?? item.content_html ?? item.content_text,
    imageLink: item.image ?? item.banner_image,
    baseLinks: [],
  };
}

function parseDocument(text: string): AnyFeed {
  if (HTML_DOCUMENT_START.test(text)) throw new FetchError('notAFeed', 'Body is an HTML page');
  try {
    return parseFeed(text, { maxItems: MAX_FEED_ITEM_COUNT });
  } catch (error) {
    if (error instanceof DetectError && !text.includes(JSON_FEED_MARKER)) {
      throw new FetchError('notAFeed', `Body is not RSS, Atom or JSON Feed: length=${text.length}`);
    }
    throw new FetchError('malformedFeed', 'Body is not well-formed XML or JSON');
  }
}

export function readFeedEntries(text: string): FeedEntry[] {
  const { format, feed } = parseDocument(text);
  if (format === 'json') return (feed.items ?? []).map(readJsonItem);
  // The XML parser accepts a truncated document, whose last item may hold half a title or link.
  if (!XML_FEED_END.test(text)) throw new FetchError('malformedFeed', 'Body ends before the closing root tag');
  if (format === 'atom') return (feed.entries ?? []).map((entry) => readAtomEntry(entry, feed.xml?.base));
  return (feed.items ?? []).map((item) => readRssItem(item, feed.xml?.base));
}
