import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createOpenApiDocument } from './createOpenApiDocument';

it('matches openapi.json; `npm run api:generate` updates it', () => {
  const committedDocument: unknown = JSON.parse(
    readFileSync(path.join(__dirname, '../openapi.json'), 'utf8'),
  );

  expect(createOpenApiDocument()).toEqual(committedDocument);
});
