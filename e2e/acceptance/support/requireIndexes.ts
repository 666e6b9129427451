import { isQueryIndexed } from '../../../backend/test/indexes/isQueryIndexed';

const FILTER_KINDS = {
  EQUAL: 'equal',
  IN: 'equal',
  IS_NULL: 'equal',
  ARRAY_CONTAINS: 'contains',
  ARRAY_CONTAINS_ANY: 'contains',
};

const unindexedQueries = [];

function listFilters(filter) {
  if (!filter) return [];
  if (filter.compositeFilter) return filter.compositeFilter.filters.flatMap(listFilters);
  const { field, op } = filter.fieldFilter ?? filter.unaryFilter;
  return [{ fieldPath: field.fieldPath, kind: FILTER_KINDS[op] ?? 'range' }];
}

/** Fails the running test when a request of the app is a Firestore query that has no index. */
export function checkRequestIndex(url, options) {
  if (!String(url).includes(':runQuery')) return;
  const { from, where, orderBy = [] } = JSON.parse(options.body).structuredQuery;
  const query = {
    collectionId: from[0].collectionId,
    isCollectionGroup: from[0].allDescendants,
    filters: listFilters(where),
    orders: orderBy.map(({ field, direction }) => ({ fieldPath: field.fieldPath, order: direction })),
  };
  if (!isQueryIndexed(query)) unindexedQueries.push(query);
}

afterEach(() => {
  expect(unindexedQueries.splice(0)).toEqual([]);
});
