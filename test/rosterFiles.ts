import { randomUUID } from 'node:crypto';

import { createUploadFile } from './fakeServices';

export function createRosterFile(rowCount: number) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `Person ${index + 1},${randomUUID()}@example.org`,
  );
  return createUploadFile('roster.csv', 'text/csv', ['name,email', ...rows].join('\n'));
}
