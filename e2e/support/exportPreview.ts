import path from 'node:path';

import { PREVIEW_PROJECT_DIRECTORY, runExpo } from '../../scripts/runExpo';

export const PREVIEW_EXPORT_DIRECTORY = path.resolve(PREVIEW_PROJECT_DIRECTORY, 'output/preview');

/** Builds the static preview. It is the default export because it is also Jest's global setup. */
export default function exportPreview(): void {
  runExpo(
    PREVIEW_PROJECT_DIRECTORY,
    ['export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_EXPORT_DIRECTORY],
    { NODE_ENV: 'production' },
  );
}
