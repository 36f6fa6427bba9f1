import type { ReactElement } from 'react';

import { useCurrentDate } from '../../../appWindow/useClockValue';
import { useQuery } from '../../../appWindow/useQuery';
import { VisitQuestionsRow } from '../../../components/visitQuestions/VisitQuestionsRow';
import { shiftLocalDate } from '../../../domain/dates/localDate';
import { getNextVisitDate } from '../../../domain/visitQuestions/visitQuestionRepository';
import { Card } from '../../../ui/Card';

/** Leads to the visit questions on the day of a visit and on the day before. */
export function UpcomingVisit(): ReactElement | null {
  const currentDate = useCurrentDate();
  const visitDate = useQuery(getNextVisitDate, currentDate);
  if (!visitDate || visitDate > shiftLocalDate(currentDate, 1)) return null;
  return (
    <Card>
      <VisitQuestionsRow />
    </Card>
  );
}
