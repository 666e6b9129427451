import type { WidgetTaskHandler } from 'react-native-android-widget';
import { renderHeadlinesWidget } from './HeadlinesWidget';
import { readWidgetCache, writeWidgetCache } from './widgetCache';
import { fetchWidgetCache } from './widgetFeed';

/** Draws the cache at once, then fetches the feed and draws again. A failed fetch leaves the cache and its time. */
export function createWidgetTaskHandler(functionsUrl: string): WidgetTaskHandler {
  return async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;

    const storedCache = await readWidgetCache();
    renderWidget(renderHeadlinesWidget(storedCache ?? 'loading', widgetInfo));
    // A drag sends one resize per cell, and a slow fetch would then redraw at an outdated size.
    if (widgetAction === 'WIDGET_RESIZED' && storedCache) return;

    const fetchedCache = await fetchWidgetCache(functionsUrl);
    if (fetchedCache) {
      renderWidget(renderHeadlinesWidget(fetchedCache, widgetInfo));
      await writeWidgetCache(fetchedCache);
    } else if (!storedCache) {
      renderWidget(renderHeadlinesWidget('unreachable', widgetInfo));
    }
  };
}
