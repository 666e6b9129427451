import { removeTrackingParameters, resolveHttpUrl } from './articleUrl';
import { extractParagraphs, truncateText } from './htmlText';
import { parseFeedDate } from './parseFeedDate';
import { type FeedEntry, readFeedEntries } from './readFeedEntries';

const MAX_TITLE_LENGTH = 400;
const MAX_DESCRIPTION_LENGTH = 600;
const MAX_MARKUP_LENGTH = 8000;
const SYNDICATION_FOOTER =
  /\s?(The post .{1,400} (appeared first|first appeared) on .{1,100}|(Continue reading|Read more)\W{0,4})$/;

export interface FeedItem {
  title: string;
  url: string;
  /** The feed's own date; null when it is missing or unreadable. */
  publishedAt: number | null;
  description: string | null;
  imageUrl: string | null;
}

const convertHtmlToText = (html = '') => extractParagraphs(html.slice(0, MAX_MARKUP_LENGTH)).join(' ');

function convertEntry(entry: FeedEntry, feedUrl: string): FeedItem | null {
  const baseUrl = entry.baseLinks.reduce<string>(
    (outerUrl, link) => resolveHttpUrl(link, outerUrl) ?? outerUrl,
    feedUrl,
  );
  const url = resolveHttpUrl(entry.link, baseUrl);
  const title = convertHtmlToText(entry.title);
  if (!url || !title) return null;
  const description = convertHtmlToText(entry.summary).replace(SYNDICATION_FOOTER, '');
  return {
    title: truncateText(title, MAX_TITLE_LENGTH),
    url: removeTrackingParameters(url),
    publishedAt: parseFeedDate(entry.date),
    description: description && description !== title ? truncateText(description, MAX_DESCRIPTION_LENGTH) : null,
    imageUrl: resolveHttpUrl(entry.imageLink, baseUrl),
  };
}

/** Returns the items that have a title and an http(s) link, or throws a `FetchError`. */
export function parseFeed(text: string, feedUrl: string): FeedItem[] {
  return readFeedEntries(text).flatMap((entry) => convertEntry(entry, feedUrl) ?? []);
}
