import type { CareSummary } from '../careSessions/getCareSummary';
import { calculateCostEstimate } from '../costEstimate/calculateCostEstimate';
import type { CostList } from '../costEstimate/costRepository';
import { createAmountFormatter } from '../costEstimate/createAmountFormatter';
import { listBreakdownLines } from '../costEstimate/formatCostEstimate';
import { formatCount } from '../text/formatCount';
import type { VisitQuestion } from '../visitQuestions/visitQuestionRepository';
import { html, renderUserText, type Html } from './html';

export function renderQuestion({ text, answer }: VisitQuestion, index: number): Html {
  return html`<div class="question numbered unbroken">
    <span class="number">${index + 1}</span><b>${renderUserText(text)}</b>
    ${renderUserText(answer)}
    <div class="answer-line"></div>
    <div class="answer-line"></div>
  </div>`;
}

export function renderCare(care: CareSummary): Html {
  const { dayCount, sessionCount, brushedDayCount, interdentalDayCount } = care;
  const figures = [
    [`${brushedDayCount} of ${dayCount}`, 'days with brushing'],
    [`${interdentalDayCount} of ${dayCount}`, 'days with cleaning between teeth'],
    [(sessionCount / dayCount).toFixed(1), 'sessions a day, on average'],
  ] as const;
  const cells = figures.map(
    ([value, label]) =>
      html`<td>
        <p class="figure-value">${value}</p>
        ${label}
      </td>`,
  );
  return html`<table class="ruled">
      <tr>
        ${cells}
      </tr>
    </table>
    <p class="secondary">
      The last ${formatCount(dayCount, 'day')}. Care that wasn’t logged in the app isn’t counted.
    </p>`;
}

export function renderCost({ items, plan }: CostList, languageTag: string): Html {
  const { formatAmount } = createAmountFormatter(plan.currency, languageTag);
  const estimate = calculateCostEstimate(items, plan);
  const itemRows = items.map(
    ({ id, name, costMinor, coveragePct }) =>
      html`<tr>
        <td>${renderUserText(name)}</td>
        <td class="amount">${formatAmount(costMinor)}</td>
        <td class="amount">${coveragePct}%</td>
        <td class="amount">${formatAmount(estimate.shareMinorByItemId.get(id) ?? 0)}</td>
      </tr>`,
  );
  const breakdownRows = listBreakdownLines(estimate, plan).map(
    ({ label, amountMinor }) =>
      html`<tr>
        <td colspan="3">${label}</td>
        <td class="amount">${formatAmount(amountMinor)}</td>
      </tr>`,
  );
  return html`<table class="ruled">
      <tr class="secondary">
        <td>Treatment</td>
        <td class="amount">Cost</td>
        <td class="amount">Covered</td>
        <td class="amount">Patient’s share</td>
      </tr>
      ${itemRows}${breakdownRows}
      <tr>
        <th colspan="3">Estimated out-of-pocket</th>
        <th class="amount">${formatAmount(estimate.outOfPocketMinor)}</th>
      </tr>
    </table>
    <p class="secondary">
      An estimate from the patient’s own figures, not a quote.
      ${plan.benefitLeftMinor === null && 'Assumes no yearly limit.'}
    </p>`;
}
