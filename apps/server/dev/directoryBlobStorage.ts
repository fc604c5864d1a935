import { createReadStream } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { BlobLocation, BlobStorage } from '../src/dependencies';
import { uuidSchema } from '../src/schemas/common';

/** Keeps each blob in `<mediaDirectory>/<ownerId>/<blobKey>.<uploadId>`. */
export function createDirectoryBlobStorage(mediaDirectory: string): BlobStorage {
  function getFilePath({ ownerId, blobKey, uploadId }: BlobLocation): string {
    for (const segment of [ownerId, blobKey, uploadId]) uuidSchema.parse(segment);
    return path.join(mediaDirectory, ownerId, `${blobKey}.${uploadId}`);
  }

  return {
    async write(location, content) {
      const filePath = getFilePath(location);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, content);
    },
    read: (location) => createReadStream(getFilePath(location)),
    remove: (location) => rm(getFilePath(location), { force: true }),
  };
}
