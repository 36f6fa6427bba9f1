import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useCurrentDate } from '../../appWindow/useClockValue';
import { useQuery } from '../../appWindow/useQuery';
import {
  countOpenQuestions,
  getNextVisitDate,
} from '../../domain/visitQuestions/visitQuestionQueries';
import { RouteRow } from '../splitView/RouteRow';

export function VisitQuestionsRow(): ReactElement {
  const { dateFormatter } = useSharedState();
  const currentDate = useCurrentDate();
  const questionCount = useQuery(countOpenQuestions);
  const visitDate = useQuery(getNextVisitDate, currentDate);

  const details = questionCount > 0 ? [`${questionCount} to ask`] : [];
  if (visitDate) {
    const day =
      visitDate === currentDate
        ? 'today'
        : `on ${dateFormatter.formatShortDate(visitDate, currentDate)}`;
    details.push(`${questionCount > 0 ? 'visit' : 'Visit'} ${day}`);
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
