import indexConfig from '../../../firestore.indexes.json';

const DOCUMENT_ID_FIELD = '__name__';

const describeIndexField = ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`;

/** The index fields that a query needs: `matchFields` in any order, then `sortFields`. */
function listRequiredFields({ filters, orders }) {
  const isRange = ({ kind }) => kind === 'range';
  const implicitOrders = filters
    .filter((filter) => isRange(filter) && !orders.some(({ fieldPath }) => fieldPath === filter.fieldPath))
    .map(({ fieldPath }) => ({ fieldPath, order: orders.at(-1)?.order ?? 'ASCENDING' }));
  const matchFields = filters
    .filter((filter) => !isRange(filter))
    .map(({ fieldPath, kind }) => ({ fieldPath, order: kind === 'contains' ? 'CONTAINS' : 'ASCENDING' }));
  const describeFields = (fields) => [
    ...new Set(fields.filter(({ fieldPath }) => fieldPath !== DOCUMENT_ID_FIELD).map(describeIndexField)),
  ];
  return { matchFields: describeFields(matchFields), sortFields: describeFields([...orders, ...implicitOrders]) };
}

/**
 * Whether production Firestore could serve the query from firestore.indexes.json; the emulator serves any query.
 * `filters` are `{ fieldPath, kind: 'equal' | 'contains' | 'range' }`, and `orders` are `{ fieldPath, order }`.
 */
export function isQueryIndexed(query, { indexes, fieldOverrides } = indexConfig) {
  const { matchFields, sortFields } = listRequiredFields(query);
  const queryScope = query.isCollectionGroup ? 'COLLECTION_GROUP' : 'COLLECTION';

  const hasCompositeIndex = indexes.some((index) => {
    const fields = index.fields.map(describeIndexField);
    return (
      index.collectionGroup === query.collectionId &&
      index.queryScope === queryScope &&
      fields.slice(0, matchFields.length).sort().join() === [...matchFields].sort().join() &&
      fields.slice(matchFields.length).join() === sortFields.join()
    );
  });
  if (hasCompositeIndex) return true;

  // Firestore merges its automatic single-field indexes for matches without a sort, and sorts on one field alone.
  const needsCompositeIndex = sortFields.length > 1 || (sortFields.length === 1 && matchFields.length > 0);
  if (needsCompositeIndex || query.isCollectionGroup) return false;
  const exemptPaths = fieldOverrides
    .filter(({ collectionGroup }) => collectionGroup === query.collectionId)
    .map(({ fieldPath }) => fieldPath);
  return [...query.filters, ...query.orders].every(
    ({ fieldPath }) => !exemptPaths.some((path) => `${fieldPath}.`.startsWith(`${path}.`)),
  );
}
