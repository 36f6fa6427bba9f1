import { type ModelHub, ModelHubError, type RangeRequest } from '../../services/modelHub';

const DEFAULT_STALL_TIMEOUT_MS = 30_000;

/** The hub answers 403 without a User-Agent. This one says nothing about the device. */
export const HUB_USER_AGENT = 'DentalPhotoJournal';

function checkStatus(response: Response, { fileName }: RangeRequest): void {
  if (response.ok) return;
  const message = `Model hub error: file=${fileName}, status=${response.status}`;
  if (response.status === 404) throw new ModelHubError('notFound', message);
  if (response.status === 416) throw new ModelHubError('sizeMismatch', message);
  throw new ModelHubError('hubError', message);
}

function createSizeMismatchError(request: RangeRequest, actualBytes: number): ModelHubError {
  return new ModelHubError(
    'sizeMismatch',
    `Model size mismatch: file=${request.fileName}, expectedBytes=${request.fileBytes}, actualBytes=${actualBytes}`,
  );
}

/** The file offset of the body's first byte. The hub's status code does not tell: 200 can be a slice. */
function getBodyOffset({ headers }: Response, request: RangeRequest): number {
  const contentRange = /^bytes (\d+)-\d+\/(\d+|\*)$/.exec(headers.get('Content-Range') ?? '');
  const declaredBytes = contentRange ? contentRange[2] : headers.get('Content-Length');
  if (declaredBytes && declaredBytes !== '*' && Number(declaredBytes) !== request.fileBytes) {
    throw createSizeMismatchError(request, Number(declaredBytes));
  }

  const bodyOffset = Number(contentRange?.[1] ?? 0);
  if (bodyOffset > request.startByte) {
    throw new ModelHubError(
      'hubError',
      `Model hub skipped bytes: file=${request.fileName}, startByte=${request.startByte}, bodyOffset=${bodyOffset}`,
    );
  }
  return bodyOffset;
}

function sendRequest(
  hubUrl: string,
  request: RangeRequest,
  signal: AbortSignal,
): Promise<Response> {
  // The URL that this redirects to is signed and expires, so it is never reused.
  return fetch(`${hubUrl}/models/${request.repo}/resolve/${request.revision}/${request.fileName}`, {
    credentials: 'omit',
    headers: {
      'Accept-Encoding': 'identity',
      'Cache-Control': 'no-store',
      Range: `bytes=${request.startByte}-${request.endByte}`,
      'User-Agent': HUB_USER_AGENT,
    },
    signal,
  });
}

export function createModelHubAdapter(
  hubUrl: string,
  stallTimeoutMs = DEFAULT_STALL_TIMEOUT_MS,
): ModelHub {
  return {
    async readRange(request, onChunk, signal) {
      const controller = new AbortController();
      const abortRequest = (): void => controller.abort();

      async function awaitNetwork<Result>(operation: Promise<Result>): Promise<Result> {
        const stallTimer = setTimeout(abortRequest, stallTimeoutMs);
        try {
          return await operation;
        } catch (cause) {
          throw new ModelHubError('connection', `Connection lost: file=${request.fileName}`, {
            cause,
          });
        } finally {
          clearTimeout(stallTimer);
        }
      }

      signal.addEventListener('abort', abortRequest);
      try {
        const response = await awaitNetwork(sendRequest(hubUrl, request, controller.signal));
        checkStatus(response, request);
        let offset = getBodyOffset(response, request);

        const reader = response.body?.getReader();
        while (reader) {
          const { done, value: chunk } = await awaitNetwork(reader.read());
          if (done || signal.aborted) return;
          if (offset + chunk.length > request.fileBytes) {
            throw createSizeMismatchError(request, offset + chunk.length);
          }
          // A response that ignores Range repeats the bytes that the caller already has.
          const repeatedBytes = Math.max(0, request.startByte - offset);
          if (repeatedBytes < chunk.length) onChunk(chunk.subarray(repeatedBytes));
          offset += chunk.length;
        }
      } catch (error) {
        // Closes the connection; the rest of the body could be a gigabyte.
        abortRequest();
        throw error;
      } finally {
        signal.removeEventListener('abort', abortRequest);
      }
    },
  };
}
