import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { eq } from 'drizzle-orm';
import { createDirectoryBlobStorage } from '../../dev/directoryBlobStorage';
import { createPostgresBlobStorage } from '../../src/adapters/postgresBlobStorage';
import type { Database } from '../../src/database/connection';
import { blobChunks } from '../../src/database/tables';
import type { BlobStorage } from '../../src/dependencies';

export interface BlobBackend {
  name: string;
  blobStorage: BlobStorage;
  hasContent(ownerId: string): Promise<boolean>;
}

/** The storages that the media contract runs against. */
export function setUpBlobBackends(database: Database): BlobBackend[] {
  const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'daykeep-media-'));
  afterAll(() => rmSync(mediaDirectory, { recursive: true }));
  return [
    {
      name: 'PostgreSQL',
      blobStorage: createPostgresBlobStorage(database),
      hasContent: async (ownerId) =>
        (await database.$count(blobChunks, eq(blobChunks.ownerId, ownerId))) > 0,
    },
    {
      name: 'directory',
      blobStorage: createDirectoryBlobStorage(mediaDirectory),
      hasContent: async (ownerId) =>
        readdirSync(mediaDirectory, { recursive: true, encoding: 'utf8' }).some((entry) =>
          entry.startsWith(ownerId + path.sep),
        ),
    },
  ];
}
