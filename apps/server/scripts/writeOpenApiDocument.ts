import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createOpenApiDocument } from './createOpenApiDocument';

writeFileSync(
  path.join(__dirname, '../openapi.json'),
  JSON.stringify(createOpenApiDocument(), null, 2),
);
