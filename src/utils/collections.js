/** Returns `items` with `item` replacing the element of the same id, or appended. */
export const upsertById = (items, item) =>
  items.some(({ id }) => id === item.id)
    ? items.map(existing => (existing.id === item.id ? item : existing))
    : [...items, item];
