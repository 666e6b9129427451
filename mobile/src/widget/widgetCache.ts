import { type WidgetCache, widgetCacheSchema } from '@elsesaid/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';

// The feed is public, so this key is not scoped to a user and outlives sign-out.
const CACHE_KEY = 'widgetCache';

/** Resolves to null before the first successful fetch, and for a value that is not a valid cache. */
export async function readWidgetCache(): Promise<WidgetCache | null> {
  try {
    return widgetCacheSchema.parse(JSON.parse((await AsyncStorage.getItem(CACHE_KEY)) ?? 'null'));
  } catch {
    return null;
  }
}

export const writeWidgetCache = (cache: WidgetCache) => AsyncStorage.setItem(CACHE_KEY, JSON.stringify(cache));
