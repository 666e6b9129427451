// Makes every server query in an integration test fail, as it would in production, when it has no index.
import { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { isQueryIndexed } from './isQueryIndexed';

const FILTER_KINDS = { '==': 'equal', in: 'equal', 'array-contains': 'contains', 'array-contains-any': 'contains' };
const REFINING_METHODS = [
  'where',
  'orderBy',
  'limit',
  'limitToLast',
  'select',
  'startAt',
  'startAfter',
  'endAt',
  'endBefore',
];

const shapesByQuery = new WeakMap();
const getShape = (query) => shapesByQuery.get(query) ?? { collectionId: query.id, filters: [], orders: [] };

/** Calls `observeCall(receiver, methodArguments, result)` after each call of the method. */
function observeMethod(prototype, name, observeCall) {
  const method = prototype[name];
  prototype[name] = function (...methodArguments) {
    const result = method.apply(this, methodArguments);
    observeCall(this, methodArguments, result);
    return result;
  };
}

function refineShape(shape, methodName, [field, operand]) {
  const fieldPath = String(field);
  if (methodName === 'where')
    return { ...shape, filters: [...shape.filters, { fieldPath, kind: FILTER_KINDS[operand] ?? 'range' }] };
  if (methodName !== 'orderBy') return shape;
  return { ...shape, orders: [...shape.orders, { fieldPath, order: operand === 'desc' ? 'DESCENDING' : 'ASCENDING' }] };
}

function requireIndex(query) {
  if (query instanceof Query && !isQueryIndexed(getShape(query))) {
    throw new Error(`firestore.indexes.json has no index for ${JSON.stringify(getShape(query))}`);
  }
}

observeMethod(Firestore.prototype, 'collectionGroup', (_, [collectionId], query) =>
  shapesByQuery.set(query, { collectionId, isCollectionGroup: true, filters: [], orders: [] }),
);
for (const name of REFINING_METHODS) {
  observeMethod(Query.prototype, name, (query, methodArguments, refinedQuery) =>
    shapesByQuery.set(refinedQuery, refineShape(getShape(query), name, methodArguments)),
  );
}
observeMethod(Query.prototype, 'get', requireIndex);
observeMethod(Query.prototype, 'count', requireIndex);
observeMethod(Transaction.prototype, 'get', (_, [query]) => requireIndex(query));
