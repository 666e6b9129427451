import type { Outlet } from '@elsesaid/domain';
import type { WebClient } from '../../adapters/web/webClient';
import { isUrlInDomains } from '../../pipeline/feeds/articleUrl';
import { FetchError } from '../../pipeline/feeds/fetchError';
import type { FeedItem } from '../../pipeline/feeds/parseFeed';

/** Throws when a feed has items and none is the outlet's, which means that the outlet lacks a domain. */
export function assertSomeOutletItem(items: FeedItem[], { domains }: Outlet): void {
  const [firstItem] = items;
  if (!firstItem || items.some(({ url }) => isUrlInDomains(url, domains))) return;
  throw new FetchError('foreignLinks', `No item links to domains=${domains.join(',')}: firstUrl=${firstItem.url}`);
}

/** Keeps the items on the outlet's domains, without any link or image whose host has a private address. */
export async function selectOutletItems<Item extends FeedItem>(
  webClient: WebClient,
  items: Item[],
  { domains }: Outlet,
): Promise<Item[]> {
  const outletItems = items.filter(({ url }) => isUrlInDomains(url, domains));
  const getOrigin = (url: string) => new URL(url).origin;
  const origins = [...new Set(outletItems.flatMap(({ url, imageUrl }) => [url, imageUrl ?? url].map(getOrigin)))];
  const privateFlags = await Promise.all(origins.map((origin) => webClient.resolvesToPrivateAddress(origin)));
  const publicOrigins = new Set(origins.filter((_, index) => !privateFlags[index]));
  const isPublic = (url: string | null) => url !== null && publicOrigins.has(getOrigin(url));
  return outletItems
    .filter(({ url }) => isPublic(url))
    .map((item) => ({ ...item, imageUrl: isPublic(item.imageUrl) ? item.imageUrl : null }));
}
