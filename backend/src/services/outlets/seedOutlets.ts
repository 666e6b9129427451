import { computeShortHash } from '../../pipeline/feeds/computeShortHash';
import type { ServerServices } from '../../serverServices';
import { getOutlets } from '../collections';
import { createFeedDocument, getFeeds } from '../feeds/feedDocuments';
import type { OutletDefinition } from './startingOutlets';

/** Creates the outlets and feeds of `definitions` that do not exist, and changes none that does. */
export async function seedOutlets(
  { firestore }: Pick<ServerServices, 'firestore'>,
  definitions: OutletDefinition[],
): Promise<void> {
  const [outlets, feeds] = [getOutlets(firestore), getFeeds(firestore)];
  await firestore.runTransaction(async (transaction) => {
    const outletIds = new Set((await transaction.get(outlets.select())).docs.map(({ id }) => id));
    const storedFeeds = (await transaction.get(feeds.select('url'))).docs;
    // An editor may have changed the URL of a seeded feed, or added the same URL under another id.
    const feedIds = new Set(storedFeeds.map(({ id }) => id));
    const feedUrls = new Set(storedFeeds.map((feed) => feed.get('url') as string));
    for (const { feeds: feedDefinitions, ...outlet } of definitions) {
      if (!outletIds.has(outlet.id)) transaction.create(outlets.doc(outlet.id), { ...outlet, isPaused: false });
      for (const { url, category } of feedDefinitions) {
        const id = computeShortHash(url);
        if (feedIds.has(id) || feedUrls.has(url)) continue;
        transaction.create(
          feeds.doc(id),
          createFeedDocument({ id, outletId: outlet.id, url, category, isPaused: false }),
        );
      }
    }
  });
}
