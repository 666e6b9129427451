import type { WidgetCache } from '@elsesaid/domain';
import { requestWidgetUpdate } from 'react-native-android-widget';
import { renderHeadlinesWidget } from './HeadlinesWidget';
import { writeWidgetCache } from './widgetCache';

// Must match the widget's name in widgetConfig.js.
const WIDGET_NAME = 'Headlines';

export async function updateAndroidWidgets(cache: WidgetCache): Promise<void> {
  await writeWidgetCache(cache);
  await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: (size) => renderHeadlinesWidget(cache, size) });
}
