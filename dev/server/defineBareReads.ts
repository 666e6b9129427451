import { onRequest } from 'firebase-functions/https';
import type { GetServices } from '../../backend/src/serverServices';

/** The benchmark's baseline for the analysis route: the same three reads, with no authentication or other work. */
export function defineBareReads(getServices: GetServices) {
  return onRequest(async ({ query }, response) => {
    const paths = [`users/${query.userId}`, `storyRecords/${query.storyId}`, `analyses/${query.storyId}`];
    const snapshots = await Promise.all(paths.map((path) => getServices().firestore.doc(path).get()));
    response.send(snapshots.at(-1)?.get('analysisJson'));
  });
}
