import { ImageDecodeError } from '../../services/imageProcessor';
import type { DomainContext } from '../domainContext';
import { throwIfAborted } from '../operations/abortError';
import type { PhotoEntry } from '../photos/photo';
import { withDownsizedJpeg } from '../photos/temporaryFiles';
import { SHARED_FILES_DIRECTORY } from '../storage/sharedFiles';
import { getPageLayout } from './getPageLayout';
import { renderReportHtml } from './renderReportHtml';
import { listReportPhotos, type VisitReport } from './visitReport';

type ReportContext = Pick<
  DomainContext,
  | 'cacheFiles'
  | 'dateFormatter'
  | 'deviceInfo'
  | 'documentFiles'
  | 'imageProcessor'
  | 'operations'
  | 'pdfRenderer'
  | 'randomSource'
  | 'shareSheet'
>;

/** About 280 dpi at half the width of a page. */
const PHOTO_LONG_EDGE = 1000;

/** Renders `report` to a PDF and opens the share sheet. Aborting before that shares nothing. */
export async function shareVisitReport(
  context: ReportContext,
  report: VisitReport,
  callerSignal?: AbortSignal,
): Promise<void> {
  const { cacheFiles, dateFormatter, deviceInfo, pdfRenderer, shareSheet } = context;
  const { languageTag, regionCode } = deviceInfo.getLocale();
  // Two windows can each share a report under the same file name.
  const directory = `${SHARED_FILES_DIRECTORY}/${context.randomSource.generateUuid()}`;
  const path = `${directory}/dental-visit-report-${report.currentDate}.pdf`;
  let canReceiverBeReading = false;

  try {
    await context.operations.runOperation(async (signal) => {
      const reportHtml = renderReportHtml(report, {
        formatDate: (localDate) => dateFormatter.formatDate(localDate, 'dayMonthYear'),
        languageTag,
        jpegsByPhotoId: await readJpegs(context, listReportPhotos(report), signal),
      });
      const uri = await pdfRenderer.renderPdf(reportHtml, getPageLayout(regionCode));
      await cacheFiles.moveFile(uri, path);
      throwIfAborted(signal);
    }, callerSignal);
    await shareSheet.shareFile({ uri: cacheFiles.getUri(path), mimeType: 'application/pdf' });
    canReceiverBeReading = deviceInfo.platform === 'android';
  } finally {
    // Otherwise the next launch deletes it.
    if (!canReceiverBeReading) cacheFiles.deletePath(directory);
  }
}

/** One at a time, so that only one full photo is ever decoded. Skips missing and damaged files. */
async function readJpegs(
  context: ReportContext,
  photos: PhotoEntry[],
  signal: AbortSignal,
): Promise<Map<string, string>> {
  const { cacheFiles, documentFiles } = context;
  const jpegsByPhotoId = new Map<string, string>();
  for (const { id, localUri } of photos.filter((photo) => documentFiles.hasFile(photo.localUri))) {
    try {
      const jpeg = await withDownsizedJpeg(
        context,
        documentFiles.getUri(localUri),
        PHOTO_LONG_EDGE,
        ({ path }) => cacheFiles.readBase64(path),
      );
      jpegsByPhotoId.set(id, jpeg);
    } catch (error) {
      if (!(error instanceof ImageDecodeError)) throw error;
    }
    throwIfAborted(signal);
  }
  return jpegsByPhotoId;
}
