import { indexes, fieldOverrides } from '../../firestore.indexes.json';

/**
 * Returns whether production Firestore can serve a query. `filters` are [field, operator] pairs and
 * `orders` are [field, direction] pairs. Equality filters alone, and single fields, need no composite index.
 */
export function hasIndex({ collection, filters, orders }) {
  const sortOrders = orders.filter(([field]) => typeof field === 'string');
  const equalityFields = filters.filter(([, operator]) => ['==', 'in', 'array-contains'].includes(operator));
  const rangeFields = filters
    .filter((filter) => !equalityFields.includes(filter))
    .map(([field]) => [field, 'asc']);
  const orderedFields = sortOrders.length > 0 ? sortOrders : rangeFields;

  const isExempt = ([field]) =>
    fieldOverrides.some(
      (override) => override.collectionGroup === collection && override.fieldPath === field,
    );
  if ([...filters, ...sortOrders].some(isExempt)) return false;
  if (orderedFields.length === 0 || equalityFields.length + orderedFields.length === 1) return true;

  const expectedPrefix = equalityFields
    .map(([field, operator]) => `${field} ${operator === 'array-contains' ? 'CONTAINS' : 'ASCENDING'}`)
    .sort();
  const expectedSuffix = orderedFields.map(
    ([field, direction]) => `${field} ${direction === 'desc' ? 'DESCENDING' : 'ASCENDING'}`,
  );
  return indexes.some((index) => {
    const fields = index.fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
    const actual = [...fields.slice(0, expectedPrefix.length).sort(), ...fields.slice(expectedPrefix.length)];
    return (
      index.collectionGroup === collection && actual.join() === [...expectedPrefix, ...expectedSuffix].join()
    );
  });
}
