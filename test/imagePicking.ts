import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createUploadFile } from './fakeServices';
import { pressButton } from './interactions';
import type { TestPhone } from './testPhone';

const PNG_CONTENT = new Uint8Array(readFileSync(join(__dirname, 'fixtures/logo.png')));

/** Opens the photo library from the screen's image field, and picks a file with `content`. */
export async function pickImage(phone: TestPhone, content: BlobPart = PNG_CONTENT): Promise<void> {
  const file = createUploadFile('image.png', 'image/png', content);
  phone.services.pickers.pickImage.mockResolvedValueOnce({ status: 'picked', file });
  await pressButton(/^PNG or JPG/);
}
