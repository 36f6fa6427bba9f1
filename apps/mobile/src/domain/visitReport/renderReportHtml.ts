import { html, toMarkup, type Html } from './html';
import type { RenderContext } from './renderContext';
import { renderLesionBlocks, renderPair, renderReading } from './renderPhotoSections';
import { renderCare, renderCost, renderQuestion } from './renderPlanningSections';
import { renderSummary } from './renderSummary';
import { REPORT_STYLES } from './reportStyles';
import type { VisitReport } from './visitReport';

/** A self-contained document: it runs no script and loads nothing. */
export function renderReportHtml(report: VisitReport, context: RenderContext): string {
  const { lesions, closedLesions, pairs, questions, care, cost, readings } = report;
  const sections = {
    'Watched spots': lesions.flatMap((lesion) => renderLesionBlocks(lesion, context)),
    Photos: pairs.map((pair) => renderPair(pair, context)),
    'Earlier spots': closedLesions.flatMap((lesion) => renderLesionBlocks(lesion, context)),
    'Questions and answers': questions.map(renderQuestion),
    'Home care': care ? [renderCare(care)] : [],
    'Cost plan': cost ? [renderCost(cost, context.languageTag)] : [],
    'On-device photo readings': readings.map(({ photo, reading }) =>
      renderReading(photo, reading, context),
    ),
  };

  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Dental visit report</title>
        ${REPORT_STYLES}
      </head>
      <body>
        ${renderHeader(report, context)} ${renderSummary(report, context)}
        ${Object.entries(sections).map(([title, blocks]) => renderSection(title, blocks))}
      </body>
    </html>`;
  return toMarkup(page);
}

/** The report holds no name, so the page has a line to write one on. */
function renderHeader(
  { currentDate, visitDate }: VisitReport,
  { formatDate }: RenderContext,
): Html {
  const purpose = visitDate && ` for the visit on ${formatDate(visitDate)}`;
  return html`<table>
      <tr>
        <td><h1>Dental visit report</h1></td>
        <td class="name-line secondary">Name</td>
      </tr>
    </table>
    <p>Prepared ${formatDate(currentDate)}${purpose}</p>
    <p class="secondary">
      The patient’s own notes and phone photos, not a diagnosis. Lighting can change how colors
      look. Left and right are the patient’s.
    </p>`;
}

/** The heading shares an unbroken block with its first item, so that it never ends a page. */
function renderSection(title: string, [firstBlock, ...otherBlocks]: Html[]): Html | null {
  if (!firstBlock) return null;
  return html`<div class="unbroken">
      <h2>${title}</h2>
      ${firstBlock}
    </div>
    ${otherBlocks}`;
}
