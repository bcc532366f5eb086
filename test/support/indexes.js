import declared from '../../firestore.indexes.json';

const EQUALITIES = ['==', 'in'];
const ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };

/** Whether real Firestore could run this query. The emulator runs any, with or without an index. */
export function isIndexed({ collection, where = [], orderBy = [] }) {
  const group = collection.split('/').at(-1);
  const pinned = where
    .filter(([, operator]) => EQUALITIES.includes(operator))
    .map(([field]) => field);
  const sorted = new Map(orderBy.map(([field, order = 'asc']) => [field, ORDERS[order]]));
  for (const [field] of where) {
    if (!pinned.includes(field) && !sorted.has(field)) sorted.set(field, ORDERS.asc);
  }
  sorted.delete('__name__');

  const isExempt = (field) =>
    declared.fieldOverrides.some(
      (rule) => rule.collectionGroup === group && rule.fieldPath === field && !rule.indexes.length,
    );
  const singleFieldsSuffice = sorted.size === 0 || (sorted.size === 1 && pinned.length === 0);
  if (singleFieldsSuffice) return ![...pinned, ...sorted.keys()].some(isExempt);

  return declared.indexes.some(({ collectionGroup, fields }) => {
    const tail = fields.slice(pinned.length).map(({ fieldPath, order }) => [fieldPath, order]);
    return (
      collectionGroup === group &&
      fields.slice(0, pinned.length).every(({ fieldPath }) => pinned.includes(fieldPath)) &&
      JSON.stringify(tail) === JSON.stringify([...sorted])
    );
  });
}
