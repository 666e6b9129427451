import { ExtensionStorage } from '@bacons/apple-targets';
import type { WidgetCache } from '@elsesaid/domain';
import Constants from 'expo-constants';
import { getWidgetFeedUrl } from './widgetFeed';

// targets/widget/WidgetStorage.swift reads the same App Group and keys.
const openAppGroup = () => new ExtensionStorage(`group.${Constants.expoConfig?.ios?.bundleIdentifier}`);

/** The extension runs without the app, so it needs the feed's address to fetch on its own. */
export function configureIosWidgets(functionsUrl: string): void {
  openAppGroup().set('widgetFeedUrl', getWidgetFeedUrl(functionsUrl));
}

export function updateIosWidgets(cache: WidgetCache): void {
  openAppGroup().set('widgetCache', JSON.stringify(cache));
  ExtensionStorage.reloadWidget();
}
