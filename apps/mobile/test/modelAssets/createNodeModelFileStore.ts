import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { pathToFileURL } from 'node:url';

import type { ModelFileStore } from '../../src/services/modelFileStore';

/** Real files and real digests, where the fake stores only sizes. */
export function createNodeModelFileStore(directory: string): ModelFileStore {
  const getPath = (name: string): string => path.join(directory, name);
  return {
    prepareDirectory: async () => void fs.mkdirSync(directory, { recursive: true }),
    getUri: (name) => pathToFileURL(getPath(name)).href,
    getFileSize: (name) => fs.statSync(getPath(name), { throwIfNoEntry: false })?.size ?? null,
    openAppender(name) {
      const descriptor = fs.openSync(getPath(name), 'a');
      return {
        append: (bytes) => fs.appendFileSync(descriptor, bytes),
        close: () => fs.closeSync(descriptor),
      };
    },
    async computeSha256(name) {
      const hash = createHash('sha256');
      await pipeline(fs.createReadStream(getPath(name)), hash);
      return hash.digest('hex');
    },
    renameFile: (name, newName) => fs.renameSync(getPath(name), getPath(newName)),
    deleteFile: (name) => fs.rmSync(getPath(name), { force: true }),
  };
}
