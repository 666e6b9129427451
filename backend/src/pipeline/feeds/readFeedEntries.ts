import { z } from 'zod';
import { FetchError } from './fetchError';
import { findChildren, parseXml, readAttribute, readChildText, readText, type XmlElement } from './xmlElement';

const MAX_FEED_ITEM_COUNT = 500;
const HTML_DOCUMENT_START = /^\s*<(!doctype html|html)/i;
const JSON_DOCUMENT_START = /^\s*\{/;
const JSON_FEED_MARKER = 'jsonfeed.org';
const XML_FEED_ROOT = /^(\w+:)?(rss|feed|rdf)$/;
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

const readBaseLinks = (...elements: XmlElement[]) => elements.map((element) => readAttribute(element, 'xml:base'));
const hasImageType = ({ attributes }: XmlElement) => attributes.type?.startsWith('image/');
const getWidth = ({ attributes }: XmlElement) => Number(attributes.width) || 0;

function findMediaImage(item: XmlElement): string | undefined {
  const [widestImage] = [item, ...findChildren(item, 'media:group')]
    .flatMap((parent) => findChildren(parent, 'media:content'))
    .filter(({ attributes: { medium, type } }) => (medium ?? type ?? 'image').startsWith('image'))
    .sort((first, second) => getWidth(second) - getWidth(first));
  return readAttribute(widestImage, 'url') ?? readAttribute(findChildren(item, 'media:thumbnail')[0], 'url');
}

function readPermalink(item: XmlElement): string | undefined {
  const guids = findChildren(item, 'guid').filter(({ attributes }) => attributes.isPermaLink !== 'false');
  return guids.map(readText).find((guid) => guid.startsWith('http'));
}

function readRssEntries(root: XmlElement): FeedEntry[] {
  // RSS 2.0 has its items in the channel, and RSS 1.0 beside it.
  const items = [root, ...findChildren(root, 'channel')].flatMap((parent) => findChildren(parent, 'item'));
  return items.slice(0, MAX_FEED_ITEM_COUNT).map((item) => ({
    title: readChildText(item, 'title', 'dc:title'),
    link: readChildText(item, 'feedburner:origlink', 'link') ?? readPermalink(item),
    date: readChildText(item, 'pubdate', 'dc:date', 'atom:published', 'atom:updated', 'a10:updated'),
    summary: readChildText(item, 'description', 'content:encoded'),
    imageLink: findMediaImage(item) ?? readAttribute(findChildren(item, 'enclosure').find(hasImageType), 'url'),
    baseLinks: readBaseLinks(root, item),
  }));
}

function readAtomEntries(root: XmlElement): FeedEntry[] {
  const prefix = root.name.replace(/feed$/, '');
  const entries = findChildren(root, `${prefix}entry`);
  return entries.slice(0, MAX_FEED_ITEM_COUNT).map((entry) => {
    const links = findChildren(entry, `${prefix}link`);
    const pageLink = links.find(({ attributes: { rel = 'alternate' } }) => rel === 'alternate');
    return {
      title: readChildText(entry, `${prefix}title`),
      link: readChildText(entry, 'feedburner:origlink') ?? readAttribute(pageLink, 'href'),
      date: readChildText(entry, `${prefix}published`, `${prefix}updated`),
      summary: readChildText(entry, `${prefix}summary`, `${prefix}content`),
      imageLink: findMediaImage(entry) ?? readAttribute(links.find(hasImageType), 'href'),
      baseLinks: readBaseLinks(root, entry),
    };
  });
}

// A field of another type is ignored, so that one odd item does not fail the feed.
const jsonItemSchema = z.record(z.string(), z.string().min(1).optional().catch(undefined)).catch({});
const jsonFeedSchema = z.object({ items: z.array(z.unknown()).default([]) });

function parseJsonItems(text: string): unknown[] {
  try {
    return jsonFeedSchema.parse(JSON.parse(text)).items;
  } catch {
    throw new FetchError('malformedFeed', 'Body is not well-formed JSON Feed');
  }
}

function readJsonEntry(value: unknown): FeedEntry {
  const item = jsonItemSchema.parse(value);
  return {
    title: item.title,
    link: item.url,
    date: item.date_published ?? item.date_modified,
    summary: item.summary ?? item.content_html ?? item.content_text,
    imageLink: item.image ?? item.banner_image,
    baseLinks: [],
  };
}

export function readFeedEntries(text: string): FeedEntry[] {
  if (HTML_DOCUMENT_START.test(text)) throw new FetchError('notAFeed', 'Body is an HTML page');
  if (JSON_DOCUMENT_START.test(text) && text.includes(JSON_FEED_MARKER)) {
    return parseJsonItems(text).slice(0, MAX_FEED_ITEM_COUNT).map(readJsonEntry);
  }
  const root = parseXml(text).find(({ name }) => XML_FEED_ROOT.test(name));
  if (!root) throw new FetchError('notAFeed', `Body is not RSS, Atom or JSON Feed: length=${text.length}`);
  // The XML parser accepts a truncated document, whose last item may hold half a title or link.
  if (!XML_FEED_END.test(text)) throw new FetchError('malformedFeed', 'Body ends before the closing root tag');
  return root.name.endsWith('feed') ? readAtomEntries(root) : readRssEntries(root);
}
