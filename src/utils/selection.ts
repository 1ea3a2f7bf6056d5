/** Removes `id` from `ids` if it is there, and appends it otherwise. */
export function toggleId<Id>(ids: readonly Id[], id: Id): Id[] {
  return ids.includes(id) ? ids.filter(otherId => otherId !== id) : [...ids, id];
}
