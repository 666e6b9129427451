import type { GetServices } from '../serverServices';
import { publishWidgetFeed } from '../services/widget/widgetFeed';
import { defineSchedule } from './defineJob';

export function createWidgetJobs(getServices: GetServices) {
  return {
    publishWidgetFeed: defineSchedule(getServices, 'publishWidgetFeed', publishWidgetFeed, {
      schedule: 'every 1 minutes',
    }),
  };
}
