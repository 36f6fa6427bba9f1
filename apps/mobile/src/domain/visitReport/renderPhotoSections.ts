import type { Reading } from '../../database/schema/photoReadings';
import { formatDayCount } from '../dates/formatDayCount';
import { countDaysBetween } from '../dates/localDate';
import { HISTORY_LABELS } from '../lesions/lesionHistory';
import { formatLesionTitle } from '../lesions/lesionText';
import { DIAGNOSIS_NOTICE, summarizeReading } from '../photoReadings/readingText';
import { LABEL_DEFINITIONS } from '../photoReadings/visionLabels';
import type { PhotoEntry } from '../photos/photo';
import type { PhotoPair } from '../photos/photoPair';
import { PHOTO_VIEW_LABELS } from '../photos/photoViews';
import { groupRepeatedEntries, type HistoryRow } from './groupRepeatedEntries';
import { html, renderUserText, type Html } from './html';
import type { RenderContext } from './renderContext';
import { listPairPhotos, type ReportLesion } from './visitReport';

/** A page can break between any two of the returned blocks, so a long history starts on page one. */
export function renderLesionBlocks(lesion: ReportLesion, context: RenderContext): Html[] {
  const historyBlocks = groupRepeatedEntries(lesion.history).map(
    (row, index) =>
      html`<div class="unbroken">
        ${index === 0 && html`<h3>${formatLesionTitle(lesion)}</h3>`}
        ${renderHistoryRow(row, context)}
      </div>`,
  );
  if (lesion.photos.length === 0) return historyBlocks;
  const photoBlock = html`<div class="lesion-photos unbroken">
    ${renderPhotos(lesion.photos, context)}
    <p class="secondary">${formatLesionTitle(lesion)}. Size can’t be judged from photos.</p>
  </div>`;
  return [...historyBlocks, photoBlock];
}

function renderHistoryRow(row: HistoryRow, { formatDate }: RenderContext): Html {
  const lastDate = row.repeatDates.at(-1);
  const details = lastDate
    ? `${row.repeatDates.length + 1} check-ins, the last on ${formatDate(lastDate)}`
    : renderUserText(row.note);
  return html`<table class="ruled history">
    <tr>
      <td>${formatDate(row.localDate)}</td>
      <th>${HISTORY_LABELS[row.type]}</th>
      <td>${details}</td>
    </tr>
  </table>`;
}

export function renderPair(pair: PhotoPair, context: RenderContext): Html {
  const { older, newer } = pair;
  const dayCount = older ? countDaysBetween(older.localDate, newer.localDate) : 0;
  const interval = dayCount > 0 && `${formatDayCount(dayCount)} apart`;
  return html`<div class="unbroken">
    <h3>${PHOTO_VIEW_LABELS[newer.photoView]} <span class="secondary">${interval}</span></h3>
    ${renderPhotos(listPairPhotos(pair), context)}
  </div>`;
}

/** Each reading carries the notice, so that no page can show one without it. */
export function renderReading(photo: PhotoEntry, reading: Reading, context: RenderContext): Html {
  const labelNames = reading.visionLabels.map((label) => LABEL_DEFINITIONS[label].displayName);
  const photoName = photo.lesionId ? 'Spot' : PHOTO_VIEW_LABELS[photo.photoView];
  const rows = Object.entries({
    'Model’s summary': summarizeReading(reading),
    'Picked out': labelNames.join(', '),
    Description: reading.description,
  }).map(
    ([title, text]) =>
      text &&
      html`<tr>
        <th class="fitted">${title}</th>
        <td>${text}</td>
      </tr>`,
  );
  return html`<div class="unbroken">
    <h3>${photoName} photo, ${context.formatDate(photo.localDate)}</h3>
    <p class="notice">${DIAGNOSIS_NOTICE}</p>
    <table class="ruled">
      ${rows}
    </table>
  </div>`;
}

/** Two columns, of which the second stays empty for a single photo. */
function renderPhotos([first, second]: PhotoEntry[], context: RenderContext): Html {
  const cells = [first, second].map(
    (photo) => html`<td>${photo ? renderPhoto(photo, context) : null}</td>`,
  );
  return html`<table class="photos">
    <tr>
      ${cells}
    </tr>
  </table>`;
}

function renderPhoto(photo: PhotoEntry, { formatDate, jpegsByPhotoId }: RenderContext): Html {
  const jpeg = jpegsByPhotoId.get(photo.id);
  const date = formatDate(photo.localDate);
  // Base64 has nothing to escape, and scanning megabytes of it would stall the UI.
  const image = jpeg
    ? html`<img alt="Photo of ${date}" src="data:image/jpeg;base64,${{ parts: [jpeg] }}" />`
    : html`<p class="missing-photo secondary">This photo’s file is missing.</p>`;
  return html`${image}<b>${date}</b>${renderUserText(photo.note)}`;
}
