import { Hono } from 'hono';
import { etag } from 'hono/etag';
import type { OutletDefinition } from '../../../backend/src/services/outlets/startingOutlets';
import { createReplaySites } from './createReplaySites';
import { createSampleSites } from './createSampleSites';
import type { NewsSite } from './newsSite';
import { renderArticlePage } from './renderArticlePage';
import { FEED_FORMATS, RSS_FORMAT } from './renderFeed';

/** For `/robots.txt` at the root of the origin, which lies outside `baseUrl`. */
export const ROBOTS_TEXT = 'User-agent: *\nAllow: /\n';

const getLastSegment = (path: string) => path.slice(path.lastIndexOf('/') + 1);

function listSiteFeeds(site: NewsSite, siteIndex: number, baseUrl: string) {
  const format = FEED_FORMATS[siteIndex % FEED_FORMATS.length] ?? RSS_FORMAT;
  return [...new Set(site.pages.map(({ category }) => category))].map((category) => {
    const fileName = `${category ?? 'all'}.${format.extension}`;
    const pages = site.pages.filter((page) => page.category === category);
    return {
      fileName,
      url: `${baseUrl}/${site.id}/feeds/${fileName}`,
      category,
      format,
      pages: pages.sort((first, second) => second.publishedAt - first.publishedAt),
    };
  });
}

/** Publishes the sample news, or the data set at `replayPath`, as the outlets' feeds and pages under `baseUrl`. */
export function createNewsSource({ baseUrl, replayPath }: { baseUrl: string; replayPath?: string }) {
  const now = Date.now();
  const newsSites = replayPath ? createReplaySites(replayPath, now) : createSampleSites(now);
  const sites = new Map(
    newsSites.map((site, index) => [site.id, { ...site, feeds: listSiteFeeds(site, index, baseUrl) }]),
  );
  const app = new Hono();

  app.get('/:siteId/feeds/:fileName', etag(), (context) => {
    const site = sites.get(context.req.param('siteId'));
    const feed = site?.feeds.find(({ fileName }) => fileName === context.req.param('fileName'));
    if (!site || !feed) return context.notFound();
    // Only a poller's first request has no validator, so a restart of this server does not repeat the edit.
    const isFirstFetch = !context.req.header('if-none-match');
    const items = feed.pages.map((page) => ({
      title: isFirstFetch ? (page.earlierTitle ?? page.title) : page.title,
      url: `${baseUrl}/${site.id}/${page.path}`,
      description: page.description,
      date: new Date(page.publishedAt),
    }));
    const body = feed.format.render({ title: site.name, url: feed.url, items });
    return context.body(body, 200, { 'content-type': feed.format.contentType });
  });

  app.get('/:siteId/*', (context) => {
    const site = sites.get(context.req.param('siteId'));
    const page = site?.pages.find(({ path }) => getLastSegment(path) === getLastSegment(context.req.path));
    return site && page ? context.html(renderArticlePage(site, page)) : context.notFound();
  });

  const outlets: OutletDefinition[] = [...sites.values()].map(({ id, name, feeds }) => ({
    id,
    name,
    // The app shows the first domain; the second is where the pages are served.
    domains: [`${id}.example`, new URL(baseUrl).hostname],
    isFullTextAllowed: true,
    feeds: feeds.map(({ url, category }) => ({ url, category })),
  }));
  return { app, outlets };
}
