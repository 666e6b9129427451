import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { configureIosWidgets } from './iosWidget';
import { createWidgetTaskHandler } from './widgetTaskHandler';

/** Must run when the entry module loads, because Android starts the widget's task without rendering the app. */
export function registerWidget(functionsUrl: string): void {
  if (Platform.OS === 'ios') configureIosWidgets(functionsUrl);
  else registerWidgetTaskHandler(createWidgetTaskHandler(functionsUrl));
}
