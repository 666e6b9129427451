import { SECOND_MS, type WidgetCache, widgetFeedSchema } from '@elsesaid/domain';

// Android ends the headless task after 30 seconds.
export const WIDGET_FETCH_TIMEOUT_MS = 15 * SECOND_MS;

export const getWidgetFeedUrl = (functionsUrl: string) => `${functionsUrl}/widget/widget-feed`;

/** Resolves to null when the server is unreachable, slow or answers anything but a valid feed. */
export async function fetchWidgetCache(functionsUrl: string): Promise<WidgetCache | null> {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), WIDGET_FETCH_TIMEOUT_MS);
  try {
    const response = await fetch(getWidgetFeedUrl(functionsUrl), { signal: abortController.signal });
    if (!response.ok) return null;
    return { ...widgetFeedSchema.parse(await response.json()), updatedAt: Date.now() };
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}
