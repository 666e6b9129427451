import { idSchema } from '@elsesaid/domain';
import type { TabParamList } from './routes';

interface LinkTarget {
  /** The tab that lies under `screen`, and so where Back leads. */
  tab: keyof TabParamList;
  screen?: { name: 'Story'; params: { storyId: string } } | { name: 'Campaign'; params: { campaignId: string } };
}

/** Returns null for a link that names nothing in the app. */
export function parseLink(url: string): LinkTarget | null {
  const [, resource, id] = /^elsesaid:\/\/\/?(\w+)(?:\/([^/?#]+))?\/?(?:[?#].*)?$/i.exec(url) ?? [];
  if (id === undefined) {
    if (resource === 'feed') return { tab: 'Feed' };
    return resource === 'saved' ? { tab: 'Saved' } : null;
  }
  if (!idSchema.safeParse(id).success) return null;
  if (resource === 'story') return { tab: 'Feed', screen: { name: 'Story', params: { storyId: id } } };
  return resource === 'campaign' ? { tab: 'Feed', screen: { name: 'Campaign', params: { campaignId: id } } } : null;
}
