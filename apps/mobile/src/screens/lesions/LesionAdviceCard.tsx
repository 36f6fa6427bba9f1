import { useNavigation } from '@react-navigation/native';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { useCurrentDate } from '../../appWindow/useClockValue';
import { UrgentHelpCard } from '../../components/urgentCare/UrgentHelpCard';
import { AddVisitQuestionButton } from '../../components/visitQuestions/AddVisitQuestionButton';
import { URGENT_HELP_TITLE } from '../../content/urgentHelp';
import { findUrgentNote, getLesionAdvice } from '../../domain/lesions/getLesionAdvice';
import type { LesionWithEvents } from '../../domain/lesions/lesion';
import { DENTIST_MESSAGES, formatVisitQuestion } from '../../domain/lesions/lesionText';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { space } from '../../ui/tokens';
import { ReminderSwitch } from './ReminderSwitch';

/** For an active lesion. */
export function LesionAdviceCard({ lesion }: { lesion: LesionWithEvents }): ReactElement {
  const { navigate } = useNavigation();
  const { dateFormatter } = useSharedState();
  const advice = getLesionAdvice(lesion, useCurrentDate());

  if (advice.action === 'watch') {
    const dueDate = dateFormatter.formatDate(advice.dueDate, 'weekdayDayMonth');
    return (
      <>
        <Banner
          icon={Stethoscope}
          title={`See a dentist if it’s still there on ${dueDate}`}
          message="Go sooner if it gets bigger, redder or more painful, bleeds, is unlike your usual sores, or worries you."
        />
        <ReminderSwitch lesion={lesion} />
      </>
    );
  }

  const urgentNote = findUrgentNote(lesion);
  const urgentHelpAction = { label: URGENT_HELP_TITLE, onPress: () => navigate('UrgentHelp') };
  const question = formatVisitQuestion(dateFormatter, lesion);
  return (
    <>
      {urgentNote && <UrgentHelpCard text={urgentNote} />}
      <Banner
        tone="warning"
        icon={Stethoscope}
        title="Time to show a dentist"
        message={`${DENTIST_MESSAGES[advice.reason]} Only an exam can tell what it is.`}
        action={urgentNote ? undefined : urgentHelpAction}
      />
      <Card isPadded style={styles.question}>
        <AppText>{question}</AppText>
        <AddVisitQuestionButton text={question} />
      </Card>
      {lesion.isReminderOn && <ReminderSwitch lesion={lesion} />}
    </>
  );
}

const styles = StyleSheet.create({
  question: { alignItems: 'flex-start', gap: 0, paddingBottom: space.xs },
});
