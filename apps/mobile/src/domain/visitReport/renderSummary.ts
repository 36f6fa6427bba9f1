import type { CareSummary } from '../careSessions/getCareSummary';
import { countDaysBetween } from '../dates/localDate';
import { isWorsening } from '../lesions/getLesionAdvice';
import { getClosure, isLesionChange, type LesionEvent } from '../lesions/lesion';
import { EVENT_LABELS, formatLesionTitle } from '../lesions/lesionText';
import { PHOTO_VIEW_LABELS } from '../photos/photoViews';
import { formatCount } from '../text/formatCount';
import { detectUrgentSymptoms } from '../urgentCare/detectUrgentSymptoms';
import type { VisitQuestion } from '../visitQuestions/visitQuestionRepository';
import { html, renderUserText, type Html } from './html';
import { listUrgentNotes, type ReportNote } from './listUrgentNotes';
import type { RenderContext } from './renderContext';
import type { ReportLesion, VisitReport } from './visitReport';

const SUMMARY_QUESTION_COUNT = 3;

/** What a dentist with half a minute needs. The sections that follow have the rest. */
export function renderSummary(report: VisitReport, context: RenderContext): Html | null {
  const { currentDate, lesions, closedLesions, questions, pairs, care } = report;
  const lesionLines = lesions.map((lesion) => renderLesionLine(lesion, currentDate, context));
  const closedLesionLines = closedLesions.map((lesion) => renderClosedLesionLine(lesion, context));
  const urgentLines = listUrgentNotes(report).map((note) => renderUrgentNote(note, context));
  const viewNames = pairs.map(({ newer }) => PHOTO_VIEW_LABELS[newer.photoView]);
  const rows = [
    urgentLines.length > 0 && renderRow('Read first', urgentLines),
    lesions.length > 0 && renderRow('Please look at', lesionLines),
    closedLesions.length > 0 && renderRow('Earlier spots', closedLesionLines),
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

function renderRow(title: string, content: (Html | null)[] | string): Html {
  return html`<tr>
    <th>${title}</th>
    <td>${content}</td>
  </tr>`;
}

function renderUrgentNote({ subject, localDate, note }: ReportNote, context: RenderContext): Html {
  return html`<div class="summary-item">
    <b>${renderUserText(note)}</b>
    <p class="secondary">${subject}, ${context.formatDate(localDate)}</p>
  </div>`;
}

function renderLesionLine(
  lesion: ReportLesion,
  currentDate: string,
  { formatDate }: RenderContext,
): Html {
  const ageInDays = countDaysBetween(lesion.firstNoticedDate, currentDate);
  const age = ageInDays > 0 ? `${formatCount(ageInDays, 'day')} ago` : 'today';
  const changes = listNotableEvents(lesion).map(
    ({ type, localDate }) => ` ${EVENT_LABELS[type]} on ${formatDate(localDate)}.`,
  );
  return html`<div class="summary-item">
    <b>${formatLesionTitle(lesion)}, first noticed ${age}.</b>
    <p>${changes}</p>
  </div>`;
}

/** A later "better" must not hide that it once bled or grew, or that it healed and came back. */
function listNotableEvents({ events }: ReportLesion): LesionEvent[] {
  return events.filter(({ type }, index) => {
    const isFirstOfType = events.findIndex((other) => other.type === type) === index;
    const isLatest = index === events.length - 1;
    return isLatest || !isLesionChange(type) || (isWorsening(type) && isFirstOfType);
  });
}

function renderClosedLesionLine(lesion: ReportLesion, { formatDate }: RenderContext): Html | null {
  const closure = getClosure(lesion);
  if (!closure) return null;
  const dayCount = countDaysBetween(lesion.firstNoticedDate, closure.localDate);
  const duration = dayCount > 0 && `, after ${formatCount(dayCount, 'day')}`;
  const outcome = `${EVENT_LABELS[closure.outcome]} on ${formatDate(closure.localDate)}`;
  return html`<p>${formatLesionTitle(lesion)}. ${outcome}${duration}.</p>`;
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
