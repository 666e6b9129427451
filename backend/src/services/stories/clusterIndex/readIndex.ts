import { type Cluster, CLUSTER_VERSION } from '../../../pipeline/clustering/cluster';
import type { ServerServices } from '../../../serverServices';
import { readDocuments } from '../readDocuments';
import { decodeEntries, getHeadReference, getSegments, selectLiveSegments, type VersionedHead } from './indexStorage';
import { rebuildIndex } from './rebuildIndex';

type IndexServices = Pick<ServerServices, 'firestore' | 'getCurrentTime'>;

/** Rebuilds the index first when its head is missing or of another version. */
export async function readIndexHead(services: IndexServices): Promise<VersionedHead> {
  const snapshot = await getHeadReference(services.firestore).get();
  const head = snapshot.exists ? { ...snapshot.data()!, updateTime: snapshot.updateTime! } : null;
  return head?.clusterVersion === CLUSTER_VERSION ? head : rebuildIndex(services, head);
}

/** Returns the clusters and the head that describes them, which differs from `head` when a segment was missing. */
export async function readIndexClusters(
  services: IndexServices,
  head: VersionedHead,
): Promise<{ head: VersionedHead; clusters: Cluster[] }> {
  const segmentIds = selectLiveSegments(head.segments, services.getCurrentTime()).map(({ id }) => id);
  const segments = await readDocuments(getSegments(services.firestore), segmentIds);
  if (segments.length < segmentIds.length) return readIndexClusters(services, await rebuildIndex(services, head));

  const clustersById = new Map<string, Cluster | null>();
  for (const { entries } of [...segments, head]) {
    for (const [storyId, cluster] of decodeEntries(entries)) clustersById.set(storyId, cluster);
  }
  return { head, clusters: [...clustersById.values()].filter((cluster) => cluster !== null) };
}
