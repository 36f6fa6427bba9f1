import {
  addCostItem,
  changeCurrency,
  setCostItemIncluded,
  setInsuranceLimits,
} from '../../src/domain/costEstimate/costEdits';
import { getCostList } from '../../src/domain/costEstimate/costRepository';
import { shiftLocalDate, toLocalDate } from '../../src/domain/dates/localDate';
import { acceptDisclaimer } from '../../src/domain/settings/acceptDisclaimer';
import {
  addVisitQuestion,
  setNextVisitDate,
} from '../../src/domain/visitQuestions/visitQuestionEdits';
import type { Scenarios } from './scenario';

export const visitPlanningScenarios: Scenarios = {
  visitQuestions: {
    description: 'Three questions to ask, two asked, and a visit in three weeks',
    apply(context) {
      acceptDisclaimer(context);
      setNextVisitDate(context, shiftLocalDate(toLocalDate(context.clock.getCurrentTime()), 21));
      addVisitQuestion(context, { text: 'Are my gums inflamed, and would a cleaning help?' });
      addVisitQuestion(context, { text: 'Why is my lower left molar sensitive to cold?' });
      addVisitQuestion(context, { text: 'Do I need a night guard?' });
      addVisitQuestion(context, {
        text: 'Which interdental brush size fits me?',
        answer: 'Size 1 at the front, size 3 at the back.',
        asked: true,
      });
      addVisitQuestion(context, { text: 'Is my old filling still sound?', asked: true });
    },
  },
  costEstimate: {
    description: 'Three treatments in the cost model',
    apply(context) {
      acceptDisclaimer(context);
      addCostItem(context, { name: 'Crown', costMinor: 120_000, coveragePct: 50 });
      addCostItem(context, { name: 'Filling', costMinor: 20_000, coveragePct: 80 });
      addCostItem(context, { name: 'Cleaning', costMinor: 14_000, coveragePct: 50 });
    },
  },
  insuranceLimits: {
    description: 'A deductible and a yearly benefit; combine with costEstimate',
    apply(context) {
      setInsuranceLimits(context, { deductibleLeftMinor: 5_000, benefitLeftMinor: 50_000 });
    },
  },
  longVisitPlanningText: {
    description: 'Long, right-to-left and urgent questions, and very large costs',
    apply(context) {
      acceptDisclaimer(context);
      addVisitQuestion(context, {
        text: 'Since the filling on the upper right in November my cheek is swollen most mornings 😟, cold drinks hurt for a minute or so, and floss catches on the edge. Is the filling too high, or is something else going on underneath it?',
      });
      addVisitQuestion(context, { text: 'هل أحتاج إلى تنظيف الأسنان كل ستة أشهر؟' });
      addVisitQuestion(context, { text: "<b>Not bold</b> '; --" });
      changeCurrency(context, 'IDR');
      addCostItem(context, {
        name: 'Implant with bone graft, abutment and zirconia crown, lower left first molar 🦷',
        costMinor: 98_750_000_000,
        coveragePct: 15,
      });
      addCostItem(context, { name: 'Whitening', costMinor: 450_000_000, coveragePct: 0 });
      const lastItem = getCostList(context.database, 'IDR').items.at(-1);
      if (lastItem) setCostItemIncluded(context, lastItem.id, false);
    },
  },
  visitTomorrow: {
    description: 'The next visit is tomorrow',
    apply(context) {
      setNextVisitDate(context, shiftLocalDate(toLocalDate(context.clock.getCurrentTime()), 1));
    },
  },
};
