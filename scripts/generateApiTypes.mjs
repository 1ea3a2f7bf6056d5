import { writeFile } from 'node:fs/promises';

import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import ts from 'typescript';

const OPENAPI_URL = new URL('../server/openapi.json', import.meta.url);
const OUTPUT_URL = new URL('../src/api/generated/schema.ts', import.meta.url);

const nodes = await generateTypes(OPENAPI_URL, {
  // A request field with a default is optional.
  defaultNonNullable: false,
  inject: "import type { UploadFile } from '@/types/files';",
  // FastAPI marks a multipart file with `contentMediaType`.
  transform: schema =>
    schema.contentMediaType ? ts.factory.createTypeReferenceNode('UploadFile') : undefined,
});

await writeFile(OUTPUT_URL, COMMENT_HEADER + astToString(nodes));
