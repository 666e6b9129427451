import { MAX_WIDGET_ITEM_COUNT, type WidgetFeed } from '@elsesaid/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { ServerServices } from '../../serverServices';
import { getStories } from '../collections';
import { getCollection } from '../getCollection';

// Five headlines of this size, with ids of the maximum length, keep the feed under 2 KB.
const MAX_HEADLINE_BYTES = 200;

const getFeedReference = (firestore: Firestore) => getCollection<WidgetFeed>(firestore, 'widgetFeed').doc('current');

function truncateHeadline(headline: string): string {
  let prefix = '';
  for (const { segment } of new Intl.Segmenter().segment(headline)) {
    if (Buffer.byteLength(JSON.stringify(prefix + segment)) > MAX_HEADLINE_BYTES) return `${prefix.trimEnd()}…`;
    prefix += segment;
  }
  return headline;
}

/** Copies the Feed's top stories into one document, so that serving the widgets costs one read. */
export async function publishWidgetFeed({ firestore }: Pick<ServerServices, 'firestore'>): Promise<void> {
  const topStories = getStories(firestore)
    .where('isListed', '==', true)
    .orderBy('rankScore', 'desc')
    .limit(MAX_WIDGET_ITEM_COUNT);
  // The transaction keeps a slow run from restoring a story that was hidden meanwhile.
  await firestore.runTransaction(async (transaction) => {
    const items = (await transaction.get(topStories)).docs.map((document) => {
      const { id, headline, sourceCount } = document.data();
      return { storyId: id, headline: truncateHeadline(headline), sourceCount };
    });
    transaction.set(getFeedReference(firestore), { items });
  });
}

export async function readWidgetFeed({ firestore }: Pick<ServerServices, 'firestore'>): Promise<WidgetFeed> {
  return (await getFeedReference(firestore).get()).data() ?? { items: [] };
}
