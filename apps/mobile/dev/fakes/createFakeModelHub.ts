import { waitForDelay } from '../../src/domain/operations/waitForDelay';
import {
  type ModelHub,
  ModelHubError,
  type ModelHubFailure,
  type RangeRequest,
} from '../../src/services/modelHub';

const CHUNK_BYTES = 4_000_000;

export interface FakeModelHub extends ModelHub {
  bytesPerSecond: number;
  /** While set, every request fails for this reason. */
  failure: ModelHubFailure | null;
  requests: RangeRequest[];
}

/** Sends zeros at `bytesPerSecond`. */
export function createFakeModelHub(): FakeModelHub {
  let chunk: Uint8Array | undefined;

  const hub: FakeModelHub = {
    bytesPerSecond: 200e6,
    failure: null,
    requests: [],
    async readRange(request, onChunk, signal) {
      hub.requests.push(request);
      if (hub.failure) throw new ModelHubError(hub.failure, `Fake failure: reason=${hub.failure}`);

      chunk ??= new Uint8Array(CHUNK_BYTES);
      for (let offset = request.startByte; offset <= request.endByte; offset += CHUNK_BYTES) {
        const byteCount = Math.min(CHUNK_BYTES, request.endByte + 1 - offset);
        await waitForDelay((byteCount / hub.bytesPerSecond) * 1000, signal);
        if (signal.aborted) return;
        onChunk(chunk.subarray(0, byteCount));
      }
    },
  };
  return hub;
}
