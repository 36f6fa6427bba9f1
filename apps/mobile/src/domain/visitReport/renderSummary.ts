import type { CareSummary } from '../careSessions/getCareSummary';
import { countDaysBetween } from '../dates/localDate';
import { isWorsening } from '../lesions/getLesionAdvice';
import { isLesionChange } from '../lesions/lesion';
import { EVENT_LABELS, formatLesionTitle } from '../lesions/lesionText';
import { PHOTO_VIEW_LABELS } from '../photos/photoViews';
import { formatCount } from '../text/formatCount';
import { detectUrgentSymptoms } from '../urgentCare/detectUrgentSymptoms';
import type { VisitQuestion } from '../visitQuestions/visitQuestionQueries';
import type { ReportLesion, VisitReport } from './getVisitReport';
import { html, renderUserText, type Html } from './html';
import type { RenderContext } from './renderContext';

const SUMMARY_QUESTION_COUNT = 3;

/** What a dentist with half a minute needs. The sections that follow have the rest. */
export function renderSummary(report: VisitReport, context: RenderContext): Html | null {
  const { currentDate, lesions, questions, pairs, care } = report;
  const lesionLines = lesions.map((lesion) => renderLesionLine(lesion, currentDate, context));
  const viewNames = pairs.map(({ newer }) => PHOTO_VIEW_LABELS[newer.photoView]);
  const rows = [
    lesions.length > 0 && renderRow('Please look at', lesionLines),
    questions.length > 0 && renderRow('Questions', renderLeadingQuestions(questions)),
    care && renderRow('Home care', describeCare(care)),
    pairs.length > 0 && renderRow('Photos', viewNames.join(', ')),
  ];
  return rows.some(Boolean)
    ? html`<div class="summary">
        <table>
          ${rows}
        </table>
      </div>`
    : null;
}

function renderRow(title: string, content: Html[] | string): Html {
  return html`<tr>
    <th>${title}</th>
    <td>${content}</td>
  </tr>`;
}

function renderLesionLine(
  lesion: ReportLesion,
  currentDate: string,
  { formatDate }: RenderContext,
): Html {
  const ageInDays = countDaysBetween(lesion.firstNoticedDate, currentDate);
  const age = ageInDays > 0 ? `${formatCount(ageInDays, 'day')} ago` : 'today';
  const checkIns = lesion.events.filter(({ type }) => isLesionChange(type));
  // A later "better" must not hide that it once bled or grew.
  const notableCheckIns = checkIns.filter(
    ({ type }, index) =>
      index === checkIns.length - 1 ||
      (isWorsening(type) && checkIns.findIndex((other) => other.type === type) === index),
  );
  const changes = notableCheckIns.map(
    ({ type, localDate }) => ` ${EVENT_LABELS[type]} on ${formatDate(localDate)}.`,
  );
  return html`<p><b>${formatLesionTitle(lesion)}, first noticed ${age}.</b></p>
    <p>${changes}</p>`;
}

/** The first few in the user's order, and any later one that mentions an urgent symptom. */
function renderLeadingQuestions(questions: VisitQuestion[]): Html[] {
  const items = questions.flatMap(({ text }, index) =>
    index < SUMMARY_QUESTION_COUNT || detectUrgentSymptoms(text).length > 0
      ? html`<div class="numbered">
          <span class="number">${index + 1}</span>${renderUserText(text)}
        </div>`
      : [],
  );
  const remainingCount = questions.length - items.length;
  if (remainingCount === 0) return items;
  return [...items, html`<p class="secondary">and ${remainingCount} more</p>`];
}

function describeCare({ dayCount, brushedDayCount, interdentalDayCount }: CareSummary): string {
  const days = formatCount(dayCount, 'day');
  return `Logged brushing on ${brushedDayCount} of the last ${days}, and cleaning between teeth on ${interdentalDayCount}.`;
}
