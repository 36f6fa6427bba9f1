import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream/promises';

import type { ModelDefinition, ModelFile } from '../../src/domain/modelAssets/modelManifest';
import { generateContent } from './syntheticModels';

/** How the hub answers one file request. The default is 206 with `Content-Range`. */
export interface HubBehavior {
  status?: number;
  ignoresRange?: boolean;
  dropsAtByte?: number;
  stallsAtByte?: number;
  /** Shifts the content while the headers stay correct. */
  isCorrupt?: boolean;
}

export interface LoopbackHub {
  url: string;
  /** Consumed in order, one for each file request. */
  behaviors: HubBehavior[];
  requestedRanges: { fileName: string; startByte: number; endByte: number }[];
  sentBytes: number;
  close(): Promise<void>;
}

/** Serves synthetic content for `models` in the way that the real hub serves files and listings. */
export async function startLoopbackHub(models: readonly ModelDefinition[]): Promise<LoopbackHub> {
  // A signed URL works once, the strictest form of expiry.
  const filesBySignedPath = new Map<string, ModelFile>();
  let signatureCount = 0;

  async function sendFile(file: ModelFile, request: IncomingMessage, response: ServerResponse) {
    const { status, ignoresRange, dropsAtByte, stallsAtByte, isCorrupt } =
      hub.behaviors.shift() ?? {};
    const [startByte = 0, endByte = Infinity] = (request.headers.range?.match(/\d+/g) ?? []).map(
      Number,
    );
    hub.requestedRanges.push({ fileName: file.name, startByte, endByte });
    if (status && status >= 400) return void response.writeHead(status).end();

    const firstByte = ignoresRange ? 0 : startByte;
    const lastByte = Math.min(ignoresRange ? Infinity : endByte, file.bytes - 1);
    response.setHeader('Content-Length', lastByte - firstByte + 1);
    if (!ignoresRange)
      response.setHeader('Content-Range', `bytes ${firstByte}-${lastByte}/${file.bytes}`);
    response.writeHead(status ?? (ignoresRange ? 200 : 206)).flushHeaders();

    const stopByte = dropsAtByte ?? stallsAtByte ?? lastByte + 1;
    const shift = isCorrupt ? 1 : 0;
    hub.sentBytes += stopByte - firstByte;
    await pipeline(generateContent(firstByte + shift, stopByte + shift), response, {
      end: stopByte > lastByte,
    });
    // The delay lets the client read the bytes first: a failed stream discards its buffer.
    if (dropsAtByte !== undefined) setTimeout(() => response.destroy(), 100);
  }

  function handleRequest(request: IncomingMessage, response: ServerResponse): void {
    const url = request.url ?? '';
    // Node's fetch sends `node` when the caller sets no User-Agent.
    if ((request.headers['user-agent'] ?? 'node') === 'node')
      return void response.writeHead(403).end();

    const signedFile = filesBySignedPath.get(url);
    if (signedFile) {
      filesBySignedPath.delete(url);
      return void sendFile(signedFile, request, response).catch(() => response.destroy());
    }
    for (const { repo, revision, files } of models) {
      if (url === `/api/v1/models/${repo}/repo/files?Revision=${revision}&Recursive=true`) {
        const Files = files.map((file) => ({
          Path: file.name,
          Size: file.bytes,
          Sha256: file.sha256,
        }));
        return void response.end(JSON.stringify({ Data: { Files } }));
      }
      const file = files.find(({ name }) => url === `/models/${repo}/resolve/${revision}/${name}`);
      if (file) {
        signatureCount += 1;
        const signedPath = `/cdn/${file.name}?signature=${signatureCount}`;
        filesBySignedPath.set(signedPath, file);
        return void response.writeHead(302, { Location: signedPath }).end();
      }
    }
    response.writeHead(404).end();
  }

  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const hub: LoopbackHub = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    behaviors: [],
    requestedRanges: [],
    sentBytes: 0,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return hub;
}
