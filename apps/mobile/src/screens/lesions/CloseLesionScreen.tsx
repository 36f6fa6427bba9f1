import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useCurrentDate } from '../../appWindow/useClockValue';
import { useCloseWhenRemoved } from '../../appWindow/useCloseWhenRemoved';
import { useQuery } from '../../appWindow/useQuery';
import { useUnsavedChangesGuard } from '../../appWindow/useUnsavedChangesGuard';
import { DateField } from '../../components/forms/DateField';
import { HISTORY_ICONS } from '../../components/lesions/lesionIcons';
import type { LesionOutcome } from '../../domain/lesions/lesion';
import { closeLesion, getLastEntryDate } from '../../domain/lesions/lesionEdits';
import { getLesion } from '../../domain/lesions/lesionRepository';
import { formatLesionTitle, OUTCOME_TITLES } from '../../domain/lesions/lesionText';
import { findNoteError } from '../../domain/text/note';
import type { ScreenProps } from '../../routeTypes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenIntro } from '../../ui/ScreenIntro';
import { LesionNoteField } from './LesionNoteField';

const OUTCOME_TEXTS: Record<
  LesionOutcome,
  { message: string; dateLabel: string; placeholder: string }
> = {
  healed: {
    message: 'Choose this only when it’s completely gone. You can reopen it if it comes back.',
    dateLabel: 'Date healed',
    placeholder: 'Anything that seemed to help',
  },
  examined: {
    message: 'Follow their advice from here. You can reopen it if it changes.',
    dateLabel: 'Date seen',
    placeholder: 'What the dentist said',
  },
};

export function CloseLesionScreen({ navigation, route }: ScreenProps<'CloseLesion'>): ReactElement {
  const { lesionId, outcome } = route.params;
  const context = useSharedState();
  const currentDate = useCurrentDate();
  const lesion = useQuery(getLesion, lesionId);
  const [localDate, setLocalDate] = useState(currentDate);
  const [note, setNote] = useState('');
  const { allowLeaving } = useUnsavedChangesGuard(lesion !== null && note !== '');
  useCloseWhenRemoved(!lesion);

  const save = useAction(async () => {
    await closeLesion(context, lesionId, { outcome, localDate, note });
    allowLeaving();
    navigation.goBack();
  }, 'The spot couldn’t be saved');

  if (!lesion) return <Screen>{null}</Screen>;

  const { message, dateLabel, placeholder } = OUTCOME_TEXTS[outcome];
  return (
    <Screen
      header={
        <ScreenHeader title="Stop watching" backKind="close" onBack={() => navigation.goBack()} />
      }
      footer={
        <Button
          label="Move to past spots"
          isDisabled={findNoteError(note) !== undefined}
          onPress={save.run}
        />
      }
    >
      <ScreenIntro
        icon={HISTORY_ICONS[outcome]}
        title={OUTCOME_TITLES[outcome]}
        message={formatLesionTitle(lesion)}
      />
      <Banner message={message} />
      <Card>
        <DateField
          label={dateLabel}
          icon={CalendarDays}
          value={localDate}
          minDate={getLastEntryDate(lesion)}
          maxDate={currentDate}
          onChange={setLocalDate}
        />
      </Card>
      <LesionNoteField note={note} placeholder={placeholder} onChange={setNote} />
    </Screen>
  );
}
