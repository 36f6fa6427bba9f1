import * as z from 'zod/mini';

import { HUB_USER_AGENT } from '../../apps/mobile/src/adapters/http/createModelHubAdapter';
import type { ModelDefinition } from '../../apps/mobile/src/domain/modelAssets/modelManifest';

const REQUEST_TIMEOUT_MS = 30_000;

const listingSchema = z.object({
  Data: z.object({
    Files: z.array(
      z.object({ Path: z.string(), Size: z.number(), Sha256: z.optional(z.string()) }),
    ),
  }),
});

async function compareModel(
  hubUrl: string,
  { repo, revision, files }: ModelDefinition,
): Promise<string[]> {
  const response = await fetch(
    `${hubUrl}/api/v1/models/${repo}/repo/files?Revision=${revision}&Recursive=true`,
    { headers: { 'User-Agent': HUB_USER_AGENT }, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) },
  );
  if (!response.ok) {
    return [`No listing: repo=${repo}, revision=${revision}, status=${response.status}`];
  }
  const listing = z.parse(listingSchema, await response.json());

  return files.flatMap(({ name, bytes, sha256 }) => {
    const entry = listing.Data.Files.find(({ Path }) => Path === name);
    if (!entry) return [`File not listed: repo=${repo}, file=${name}`];
    if (entry.Size !== bytes) {
      return [`Size differs: file=${name}, manifestBytes=${bytes}, hubBytes=${entry.Size}`];
    }
    if (entry.Sha256 !== sha256) {
      return [`Digest differs: file=${name}, manifestSha256=${sha256}, hubSha256=${entry.Sha256}`];
    }
    return [];
  });
}

/** Returns one message for each difference. */
export async function compareManifestWithHub(
  hubUrl: string,
  models: readonly ModelDefinition[],
): Promise<string[]> {
  const differences = await Promise.all(models.map((model) => compareModel(hubUrl, model)));
  return differences.flat();
}
