import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { blobChunks } from '../database/tables';
import type { BlobLocation, BlobStorage } from '../dependencies';
import { KIB } from '../sync/limits';

const CHUNK_BYTES = 256 * KIB;

async function* groupIntoChunks(content: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let buffers: Buffer[] = [];
  let byteCount = 0;
  for await (const buffer of content) {
    buffers.push(buffer);
    byteCount += buffer.length;
    if (byteCount >= CHUNK_BYTES) {
      yield Buffer.concat(buffers);
      buffers = [];
      byteCount = 0;
    }
  }
  if (byteCount > 0) yield Buffer.concat(buffers);
}

function matchChunks({ ownerId, uploadId }: BlobLocation): SQL | undefined {
  return and(eq(blobChunks.ownerId, ownerId), eq(blobChunks.uploadId, uploadId));
}

/** Runs one statement for each chunk, so that a slow client holds no connection. */
export function createPostgresBlobStorage(database: Database): BlobStorage {
  return {
    async write({ ownerId, uploadId }, content) {
      let chunkIndex = 0;
      for await (const chunk of groupIntoChunks(content)) {
        await database.insert(blobChunks).values({ ownerId, uploadId, chunkIndex, content: chunk });
        chunkIndex += 1;
      }
    },

    async *read(location) {
      for (let chunkIndex = 0; ; chunkIndex += 1) {
        const [row] = await database
          .select({ content: blobChunks.content })
          .from(blobChunks)
          .where(and(matchChunks(location), eq(blobChunks.chunkIndex, chunkIndex)));
        if (!row) return;
        yield row.content;
      }
    },

    async remove(location) {
      await database.delete(blobChunks).where(matchChunks(location));
    },
  };
}
