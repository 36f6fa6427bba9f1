import {
  MAX_IMPORT_MEGAPIXELS,
  type ImportFailure,
  type ImportFailureReason,
} from '../../domain/photos/importPhotos';
import { formatCount } from '../../domain/text/formatCount';

const EXPLANATIONS: Record<ImportFailureReason, string> = {
  unreadable: 'is damaged or isn’t a supported photo.',
  tooLarge: `is larger than ${MAX_IMPORT_MEGAPIXELS} megapixels. Choose a smaller copy.`,
  storageFull: 'didn’t fit because your storage is full. Free up some space, then try again.',
  unknown: 'couldn’t be stored. Try again.',
};

/** Keeps the message short when a full disk fails a whole selection. */
const MAX_NAMED_FILES = 3;

export function describeImportFailures(failures: readonly ImportFailure[]): {
  title: string;
  message: string;
} {
  const lines = failures
    .slice(0, MAX_NAMED_FILES)
    .map(
      ({ fileName, index, reason }) =>
        `${fileName ?? `Photo ${index + 1}`} ${EXPLANATIONS[reason]}`,
    );
  if (failures.length > MAX_NAMED_FILES)
    lines.push(`And ${failures.length - MAX_NAMED_FILES} more.`);
  return {
    title: `${formatCount(failures.length, 'photo')} couldn’t be added`,
    message: lines.join('\n'),
  };
}
