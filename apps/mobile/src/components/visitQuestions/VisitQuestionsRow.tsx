import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useCurrentDate } from '../../appWindow/useClockValue';
import { useQuery } from '../../appWindow/useQuery';
import { shiftLocalDate } from '../../domain/dates/localDate';
import {
  countOpenQuestions,
  getNextVisitDate,
} from '../../domain/visitQuestions/visitQuestionRepository';
import { RouteRow } from '../splitView/RouteRow';

export function VisitQuestionsRow(): ReactElement {
  const { dateFormatter } = useSharedState();
  const currentDate = useCurrentDate();
  const questionCount = useQuery(countOpenQuestions);
  const visitDate = useQuery(getNextVisitDate, currentDate);

  function formatVisitDay(localDate: string): string {
    if (localDate === currentDate) return 'today';
    if (localDate === shiftLocalDate(currentDate, 1)) return 'tomorrow';
    return `on ${dateFormatter.formatShortDate(localDate, currentDate)}`;
  }

  const details = questionCount > 0 ? [`${questionCount} to ask`] : [];
  if (visitDate) {
    details.push(`${questionCount > 0 ? 'visit' : 'Visit'} ${formatVisitDay(visitDate)}`);
  }
  return (
    <RouteRow
      icon={ListChecks}
      title="Visit questions"
      subtitle={details.join(' · ')}
      target={{ name: 'VisitQuestions' }}
    />
  );
}
