import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useMemo, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useCurrentDate } from '../../appWindow/useClockValue';
import { usePagedQuery } from '../../appWindow/usePagedQuery';
import { useQuery } from '../../appWindow/useQuery';
import { useUndoableEdits } from '../../appWindow/useUndoableEdits';
import { DateField } from '../../components/forms/DateField';
import { UndoButton } from '../../components/undo/UndoButton';
import { UrgentHelpCard } from '../../components/urgentCare/UrgentHelpCard';
import { VisitReportRow } from '../../components/visitReport/VisitReportRow';
import { detectUrgentSymptoms } from '../../domain/urgentCare/detectUrgentSymptoms';
import { formatVisitQuestions } from '../../domain/visitQuestions/formatVisitQuestions';
import {
  addVisitQuestion,
  moveVisitQuestion,
  setNextVisitDate,
  setQuestionAsked,
} from '../../domain/visitQuestions/visitQuestionEdits';
import {
  getNextVisitDate,
  listAskedQuestions,
  listOpenQuestions,
} from '../../domain/visitQuestions/visitQuestionRepository';
import type { ScreenProps } from '../../routeTypes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionHeader } from '../../ui/SectionHeader';
import { OpenQuestionList } from './OpenQuestionList';
import { StarterQuestions } from './StarterQuestions';
import { VisitQuestionRow, type QuestionHandlers } from './VisitQuestionRow';

const ASKED_PAGE_SIZE = 10;

export function VisitQuestionsScreen({ navigation }: ScreenProps<'VisitQuestions'>): ReactElement {
  const context = useSharedState();
  const { applyEdit } = useUndoableEdits();
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const currentDate = useCurrentDate();

  const visitDate = useQuery(getNextVisitDate, currentDate);
  const openQuestions = useQuery(listOpenQuestions);
  const askedPages = usePagedQuery(listAskedQuestions, ASKED_PAGE_SIZE);
  const askedQuestions = askedPages.rows;
  const listedTexts = [...openQuestions, ...askedQuestions].map(({ text }) => text);
  const urgentQuestion = useMemo(
    () => openQuestions.find(({ text }) => detectUrgentSymptoms(text).length > 0),
    [openQuestions],
  );

  const shareList = useAction(() => {
    const visitDateLabel = visitDate && context.dateFormatter.formatDate(visitDate, 'full');
    return context.shareSheet.shareText(
      formatVisitQuestions(openQuestions, askedQuestions, visitDateLabel),
    );
  }, 'Couldn’t share');

  const questionHandlers: QuestionHandlers = {
    onEdit: (questionId) => navigation.navigate('VisitQuestionEditor', { questionId }),
    onAskedChange: (questionId, asked) =>
      applyEdit(() => setQuestionAsked(context, questionId, asked)),
  };
  const saveVisitDate = (date: string | null): void =>
    applyEdit(() => setNextVisitDate(context, date));

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title="Visit questions"
          onBack={() => navigation.goBack()}
          trailing={<UndoButton scope="visitQuestions" />}
        />
      }
      footer={
        <Button
          icon={Plus}
          label="Add question"
          onPress={() => navigation.navigate('VisitQuestionEditor')}
        />
      }
    >
      {urgentQuestion && <UrgentHelpCard text={urgentQuestion.text} />}
      <Card>
        <DateField
          label="Next visit"
          icon={CalendarDays}
          placeholder="Add a date"
          value={visitDate}
          minDate={currentDate}
          onChange={saveVisitDate}
          onClear={() => saveVisitDate(null)}
        />
        <VisitReportRow />
      </Card>

      {listedTexts.length === 0 && (
        <EmptyState
          icon={ListChecks}
          title="No questions yet"
          message="It’s easy to forget in the chair. Write your own, or start with one below."
        />
      )}
      {openQuestions.length > 0 && (
        <>
          <SectionHeader title="To ask" value={String(openQuestions.length)} />
          <OpenQuestionList
            {...questionHandlers}
            questions={openQuestions}
            scrollRef={scrollRef}
            onMove={(questionId, targetIndex) =>
              applyEdit(() => moveVisitQuestion(context, questionId, targetIndex))
            }
          />
        </>
      )}
      {askedQuestions.length > 0 && (
        <>
          <SectionHeader title="Asked" />
          <Card>
            {askedQuestions.map((question) => (
              <VisitQuestionRow {...questionHandlers} key={question.id} question={question} />
            ))}
            {askedPages.hasNextPage && (
              <Button variant="text" label="Show older" onPress={askedPages.loadNextPage} />
            )}
          </Card>
        </>
      )}
      {listedTexts.length > 0 && (
        <Button variant="secondary" icon={Share} label="Share as text" onPress={shareList.run} />
      )}

      <StarterQuestions
        listedTexts={listedTexts}
        onAdd={(text) => applyEdit(() => addVisitQuestion(context, { text }))}
      />
    </Screen>
  );
}
