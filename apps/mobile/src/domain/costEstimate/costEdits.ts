import type { Transaction } from '../../database/appDatabase';
import { getNextUpdatedAt } from '../../database/columns';
import { costItems, costPlans } from '../../database/schema/costEstimate';
import type { DomainContext } from '../domainContext';
import type { UndoableEdit } from '../undo/createUndoStack';
import {
  deleteRecord,
  findRecord,
  insertRecord,
  type RecordChange,
  updateRecord,
} from '../undo/recordChanges';
import type { CostPlan, InsuranceLimits } from './calculateCostEstimate';
import { parseCoverageField, parseNameField } from './costFields';
import {
  COST_PLAN_ID,
  type CostItem,
  type CostList,
  getCostList,
  getDefaultCurrency,
} from './costRepository';
import { rescaleAmount } from './money';

type EditContext = Pick<DomainContext, 'database' | 'clock' | 'randomSource' | 'deviceInfo'>;

/** `costMinor` is in the list's currency. */
export type CostItemFields = Pick<CostItem, 'name' | 'costMinor' | 'coveragePct'>;

export function addCostItem(context: EditContext, fields: CostItemFields): UndoableEdit {
  assertValidItem(fields);
  return editCostList(
    context,
    `${fields.name} added`,
    (transaction, { plan, items }, currentTime) => {
      // Items are listed by `createdAt`, so it must increase even if the clock was set back.
      const createdAt = getNextUpdatedAt(items.at(-1)?.createdAt ?? new Date(0), currentTime);
      const id = context.randomSource.generateUuid();
      return [
        insertRecord(transaction, costItems, {
          ...fields,
          id,
          currency: plan.currency,
          isIncluded: true,
          createdAt,
          updatedAt: createdAt,
        }),
      ];
    },
  );
}

/** Pass only the fields that the user changed, so that another window's edits to the rest survive. */
export function updateCostItem(
  context: EditContext,
  itemId: string,
  fields: Partial<CostItemFields>,
): UndoableEdit {
  const item = getCostItem(context, itemId);
  assertValidItem({ ...item, ...fields });
  return editCostList(
    context,
    `${fields.name ?? item.name} saved`,
    (transaction, { plan }, currentTime) => {
      const currency = fields.costMinor === undefined ? item.currency : plan.currency;
      return updateRecord(transaction, costItems, item, { ...fields, currency }, currentTime);
    },
  );
}

export function setCostItemIncluded(
  context: EditContext,
  itemId: string,
  isIncluded: boolean,
): UndoableEdit {
  const item = getCostItem(context, itemId);
  return editCostList(
    context,
    `${item.name} ${isIncluded ? 'included' : 'left out'}`,
    (transaction, _list, currentTime) =>
      updateRecord(transaction, costItems, item, { isIncluded }, currentTime),
  );
}

export function deleteCostItem(context: EditContext, itemId: string): UndoableEdit {
  const item = getCostItem(context, itemId);
  return editCostList(context, `${item.name} deleted`, (transaction) => [
    deleteRecord(transaction, costItems, item),
  ]);
}

export function setInsuranceLimits(
  context: EditContext,
  limits: Partial<InsuranceLimits>,
): UndoableEdit {
  return editCostList(context, 'Plan saved', (transaction, { plan }, currentTime) =>
    savePlan(transaction, { ...plan, ...limits }, currentTime),
  );
}

/** Keeps every major amount; no exchange rate applies. */
export function changeCurrency(context: EditContext, currency: string): UndoableEdit {
  return editCostList(
    context,
    `Now in ${currency}. Amounts were not converted.`,
    (transaction, { plan }, currentTime) => {
      const rescaleLimit = (amountMinor: number | null): number | null =>
        amountMinor === null ? null : rescaleAmount(amountMinor, plan.currency, currency);
      const nextPlan = {
        currency,
        deductibleLeftMinor: rescaleLimit(plan.deductibleLeftMinor),
        benefitLeftMinor: rescaleLimit(plan.benefitLeftMinor),
      };
      const itemChanges = transaction
        .select()
        .from(costItems)
        .all()
        .flatMap((item) =>
          updateRecord(
            transaction,
            costItems,
            item,
            { currency, costMinor: rescaleAmount(item.costMinor, item.currency, currency) },
            currentTime,
          ),
        );
      return [...savePlan(transaction, nextPlan, currentTime), ...itemChanges];
    },
  );
}

function editCostList(
  { database, clock, deviceInfo }: EditContext,
  description: string,
  writeChanges: (transaction: Transaction, list: CostList, currentTime: Date) => RecordChange[],
): UndoableEdit {
  const changes = database.write((transaction) =>
    writeChanges(
      transaction,
      getCostList(transaction, getDefaultCurrency(deviceInfo.getLocale())),
      clock.getCurrentTime(),
    ),
  );
  return { scope: 'costEstimate', description, changes };
}

function savePlan(transaction: Transaction, plan: CostPlan, currentTime: Date): RecordChange[] {
  const storedPlan = findRecord(transaction, costPlans, COST_PLAN_ID);
  if (storedPlan) return updateRecord(transaction, costPlans, storedPlan, plan, currentTime);
  return [
    insertRecord(transaction, costPlans, {
      ...plan,
      id: COST_PLAN_ID,
      createdAt: currentTime,
      updatedAt: currentTime,
    }),
  ];
}

function getCostItem({ database }: EditContext, itemId: string): CostItem {
  const item = findRecord(database, costItems, itemId);
  if (!item) throw new Error(`Cost item not found: itemId=${itemId}`);
  return item;
}

function assertValidItem({ name, costMinor, coveragePct }: CostItemFields): void {
  const isValidCost = Number.isSafeInteger(costMinor) && costMinor >= 0;
  if (parseNameField(name).error || parseCoverageField(String(coveragePct)).error || !isValidCost) {
    throw new Error(
      `Invalid cost item: nameLength=${name.length}, costMinor=${costMinor}, coveragePct=${coveragePct}`,
    );
  }
}
