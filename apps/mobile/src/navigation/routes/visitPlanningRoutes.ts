import { CostEstimateScreen } from '../../screens/costEstimate/CostEstimateScreen';
import { CostItemEditorScreen } from '../../screens/costEstimate/CostItemEditorScreen';
import { CurrencyPickerScreen } from '../../screens/costEstimate/CurrencyPickerScreen';
import { InsurancePlanScreen } from '../../screens/costEstimate/InsurancePlanScreen';
import { VisitQuestionEditorScreen } from '../../screens/visitQuestions/VisitQuestionEditorScreen';
import { VisitQuestionsScreen } from '../../screens/visitQuestions/VisitQuestionsScreen';
import { defineRoute, TASK_OPTIONS, type RouteElement } from './defineRoute';

export const visitPlanningRoutes: RouteElement[] = [
  defineRoute('VisitQuestions', VisitQuestionsScreen),
  defineRoute('VisitQuestionEditor', VisitQuestionEditorScreen, TASK_OPTIONS),
  defineRoute('CostEstimate', CostEstimateScreen),
  defineRoute('CostItemEditor', CostItemEditorScreen, TASK_OPTIONS),
  defineRoute('InsurancePlan', InsurancePlanScreen, TASK_OPTIONS),
  defineRoute('CurrencyPicker', CurrencyPickerScreen),
];
