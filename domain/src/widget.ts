import { z } from 'zod';
import { idSchema, timestampSchema } from './common';

export const MAX_WIDGET_ITEM_COUNT = 5;

const widgetItemSchema = z.object({
  storyId: idSchema,
  headline: z.string().min(1),
  sourceCount: z.number().int().positive(),
});
export type WidgetItem = z.infer<typeof widgetItemSchema>;

/** The body of `GET /widget-feed`. `mobile/targets/widget/WidgetFeed.swift` decodes the same fields. */
export const widgetFeedSchema = z.object({ items: z.array(widgetItemSchema).max(MAX_WIDGET_ITEM_COUNT) });
export type WidgetFeed = z.infer<typeof widgetFeedSchema>;

/** The device's copy of the feed; `updatedAt` is the time of the last successful fetch. */
export const widgetCacheSchema = widgetFeedSchema.extend({ updatedAt: timestampSchema });
export type WidgetCache = z.infer<typeof widgetCacheSchema>;
