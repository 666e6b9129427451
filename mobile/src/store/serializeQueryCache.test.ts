import { MAX_CACHE_LENGTH, serializeQueryCache } from './serializeQueryCache';

function createLargeQuery(name, dataUpdatedAt, meta) {
  return { queryKey: [name], meta, state: { data: 'x'.repeat(MAX_CACHE_LENGTH * 0.4), dataUpdatedAt } };
}

const roundTrip = (queries) => JSON.parse(serializeQueryCache({ clientState: { queries } })).clientState.queries;
const listNames = (queries) => queries.map((query) => query.queryKey[0]);

it('evicts the least recently fetched query', () => {
  const queries = [createLargeQuery('old', 1), createLargeQuery('newest', 3), createLargeQuery('new', 2)];
  expect(listNames(roundTrip(queries))).toEqual(['newest', 'new']);
});

it('keeps a pinned query however old it is', () => {
  const queries = [
    createLargeQuery('old', 1, { isPinned: true }),
    createLargeQuery('newest', 3),
    createLargeQuery('new', 2),
  ];
  expect(listNames(roundTrip(queries))).toEqual(['old', 'newest']);
});

it('keeps the data of a query whose refresh failed, without the error', () => {
  const [query] = roundTrip([
    { queryKey: ['feed'], state: { data: [1], status: 'error', error: new Error('Failed') } },
  ]);
  expect(query.state).toMatchObject({ data: [1], status: 'success', error: null });
});
