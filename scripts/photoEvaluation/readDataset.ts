import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

const LABELS_FILE = 'labels.json';
const REFERENCE_FILE = 'alignment-reference.json';

const labelsSchema = z.object({
  photos: z.array(
    z.object({
      file: z.string(),
      publisher_labels: z.object({ view: z.string() }),
      model_labelled: z.object({ mouth_id: z.string(), is_overexposed_or_blurred: z.boolean() }),
    }),
  ),
});

const pointSchema = z.tuple([z.number(), z.number()]);
const referenceSchema = z.object({
  pairs: z.array(
    z.object({
      firstFile: z.string(),
      secondFile: z.string(),
      points: z.array(z.object({ first: pointSchema, second: pointSchema })).min(1),
    }),
  ),
});

export type LabeledPhoto = z.infer<typeof labelsSchema>['photos'][number];
export type ReferencePair = z.infer<typeof referenceSchema>['pairs'][number];

/** Returns null, with a warning, when `fileName` does not exist. */
function readJsonFile<Data>(
  directory: string,
  fileName: string,
  schema: z.ZodType<Data>,
): Data | null {
  const path = join(directory, fileName);
  if (!existsSync(path)) {
    console.warn(`File not found, so its measurements are skipped: path=${path}`);
    return null;
  }
  try {
    return schema.parse(JSON.parse(readFileSync(path, 'utf8')));
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new Error(`Invalid file: path=${path}\n${reason}`, { cause });
  }
}

/** Either file may be missing, but not both. */
export function readDataset(directory: string): { photos: LabeledPhoto[]; pairs: ReferencePair[] } {
  const labels = readJsonFile(directory, LABELS_FILE, labelsSchema);
  const reference = readJsonFile(directory, REFERENCE_FILE, referenceSchema);
  if (!labels && !reference) {
    throw new Error(`Neither ${LABELS_FILE} nor ${REFERENCE_FILE} exists: directory=${directory}`);
  }
  return { photos: labels?.photos ?? [], pairs: reference?.pairs ?? [] };
}
