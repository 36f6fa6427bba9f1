import { formatLesionTitle } from '../../domain/lesions/lesionText';
import { formatCount } from '../../domain/text/formatCount';
import type { ReportSection, VisitReport } from '../../domain/visitReport/visitReport';

interface SectionRow {
  section: ReportSection;
  title: string;
  subtitle: string;
}

/** The sections of `report` that have something to print. */
export function listSectionRows(report: VisitReport): SectionRow[] {
  const { lesions, closedLesions, questions, care, cost, readings } = report;
  const rows: (SectionRow | false | null)[] = [
    lesions.length > 0 && {
      section: 'lesions',
      title: 'Watched spots',
      subtitle: lesions.map(formatLesionTitle).join(' · '),
    },
    closedLesions.length > 0 && {
      section: 'closedLesions',
      title: 'Earlier spots',
      subtitle: `${closedLesions.length} healed or seen by a dentist in the last six months`,
    },
    questions.length > 0 && {
      section: 'questions',
      title: 'Questions',
      subtitle: `${questions.length} to ask, with room for answers`,
    },
    care && {
      section: 'care',
      title: 'Care summary',
      subtitle: `The last ${formatCount(care.dayCount, 'day')}`,
    },
    cost && {
      section: 'cost',
      title: 'Cost plan',
      subtitle: formatCount(cost.items.length, 'treatment'),
    },
    readings.length > 0 && {
      section: 'readings',
      title: 'Photo readings',
      subtitle: `For ${readings.length} of these photos, with the notice that only a dentist can diagnose`,
    },
  ];
  return rows.flatMap((row) => row || []);
}
