/** Removes `id` from `ids` if it is there, and appends it otherwise. */
export function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter(otherId => otherId !== id) : [...ids, id];
}
