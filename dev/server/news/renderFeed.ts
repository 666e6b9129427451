import { generateAtomFeed, generateJsonFeed, generateRssFeed } from 'feedsmith';

interface FeedContent {
  title: string;
  url: string;
  items: { title: string; url: string; description?: string; date: Date }[];
}

interface FeedFormat {
  extension: string;
  contentType: string;
  render: (content: FeedContent) => string;
}

export const RSS_FORMAT: FeedFormat = {
  extension: 'rss',
  contentType: 'application/rss+xml; charset=utf-8',
  render: ({ title, url, items }) =>
    generateRssFeed({
      title,
      link: url,
      description: title,
      items: items.map(({ url: link, date: pubDate, ...item }) => ({ ...item, link, pubDate })),
    }),
};

const ATOM_FORMAT: FeedFormat = {
  extension: 'atom',
  contentType: 'application/atom+xml; charset=utf-8',
  render: ({ title, url, items }) =>
    generateAtomFeed({
      id: url,
      title: { value: title },
      updated: items[0]?.date,
      entries: items.map((item) => ({
        id: item.url,
        title: { value: item.title },
        links: [{ href: item.url }],
        summary: item.description ? { value: item.description } : undefined,
        updated: item.date,
      })),
    }),
};

const JSON_FORMAT: FeedFormat = {
  extension: 'json',
  contentType: 'application/feed+json; charset=utf-8',
  render: ({ title, items }) =>
    JSON.stringify(
      generateJsonFeed({
        title,
        items: items.map(({ description, date, ...item }) => ({
          ...item,
          id: item.url,
          summary: description,
          date_published: date,
        })),
      }),
    ),
};

export const FEED_FORMATS = [RSS_FORMAT, ATOM_FORMAT, JSON_FORMAT];
