import { MINUTE_MS, SECOND_MS, type WidgetFeed } from '@elsesaid/domain';
import type { GetServices } from '../serverServices';
import { readWidgetFeed } from '../services/widget/widgetFeed';
import { createHttpApp, defineHttpFunction } from './httpApp';

const FEED_TTL_MS = MINUTE_MS;
const MAX_INSTANCE_COUNT = 5;

export function createWidgetApp(getServices: GetServices) {
  // Holding the promise lets concurrent requests share one read, and spaces out the retries of a failed one.
  let cache: { feed: Promise<WidgetFeed>; expiresAt: number } | null = null;

  return createHttpApp().get('/widget-feed', async (context) => {
    const services = getServices();
    const now = services.getCurrentTime();
    if (!cache || cache.expiresAt <= now) cache = { feed: readWidgetFeed(services), expiresAt: now + FEED_TTL_MS };
    const maxAgeSeconds = Math.floor((cache.expiresAt - now) / SECOND_MS);
    return context.json(await cache.feed, 200, { 'Cache-Control': `public, max-age=${maxAgeSeconds}` });
  });
}

export function createWidgetFunctions(getServices: GetServices) {
  return { widget: defineHttpFunction(createWidgetApp(getServices), { maxInstances: MAX_INSTANCE_COUNT }) };
}
