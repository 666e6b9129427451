import { Platform } from 'react-native';
import { updateAndroidWidgets } from '../widget/androidWidget';
import { updateIosWidgets } from '../widget/iosWidget';
import { fetchWidgetCache } from '../widget/widgetFeed';
import type { Widgets } from './widgets';

export function createDeviceWidgets(functionsUrl: string): Widgets {
  return {
    async refresh() {
      const cache = await fetchWidgetCache(functionsUrl);
      if (!cache) return;
      if (Platform.OS === 'ios') updateIosWidgets(cache);
      // A failed redraw is repeated by the widget's own periodic update.
      else await updateAndroidWidgets(cache).catch(() => undefined);
    },
  };
}
