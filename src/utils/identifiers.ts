/** A key that makes a retried request recognizable. Unique, but not a secret. */
export function createIdempotencyKey(): string {
  return [Date.now(), Math.random(), Math.random()]
    .map(part => part.toString(36).replace('0.', ''))
    .join('-');
}
