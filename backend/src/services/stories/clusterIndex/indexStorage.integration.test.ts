import { expect, it } from 'vitest';
import { generateArticles } from '../../../../scripts/clustering/generateArticles';
import { createTestServices, TEST_START_TIME } from '../../../../test/createTestServices';
import { createCluster } from '../../../pipeline/clustering/cluster';
import { CLUSTER_RETENTION_MS } from '../../../pipeline/clustering/clusterer';
import { storeFullSegments } from './indexStorage';
import { readIndexClusters } from './readIndex';

const clusters = generateArticles(5000, TEST_START_TIME, 0).map(createCluster);
const entries = clusters.map((cluster) => [cluster.id, cluster]);

it('reads back an index that is larger than one document', async () => {
  const services = createTestServices();
  const head = await storeFullSegments(services, entries);
  expect(head.segments.length).toBeGreaterThan(0);
  expect((await readIndexClusters(services, head)).clusters).toEqual(clusters);
});

it('lets a later entry remove the cluster of an earlier segment', async () => {
  const services = createTestServices();
  const head = await storeFullSegments(services, [...entries, [clusters[0].id, null]]);
  expect((await readIndexClusters(services, head)).clusters[0]).toEqual(clusters[1]);
});

it('skips the segments that have expired', async () => {
  const services = createTestServices();
  const head = await storeFullSegments(services, entries);
  services.advanceTime(CLUSTER_RETENTION_MS + 1);
  expect((await readIndexClusters(services, head)).clusters).not.toContainEqual(clusters[0]);
});
