import { useNavigation } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal/es6';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { useDialogs } from '../../appWindow/dialogs';
import { useAction } from '../../appWindow/useAction';
import { useSharedState } from '../../appWindow/sharedState';
import { useUnsavedChangesGuard } from '../../appWindow/useUnsavedChangesGuard';
import { useCareDate } from '../../components/careSessions/useCareDate';
import { DateField } from '../../components/forms/DateField';
import { StepperRow } from '../../components/forms/StepperRow';
import { TimeField } from '../../components/forms/TimeField';
import type { CareSession } from '../../database/schema/careSessions';
import { getSessionStatus, MIN_DURATION_SEC } from '../../domain/careSessions/careRules';
import {
  addManualSession,
  createEditSessionForm,
  createNewSessionForm,
  editCareSession,
  MAX_FORM_DURATION_SEC,
  stepDuration,
  type CareSessionForm,
  type CareSessionFormError,
} from '../../domain/careSessions/careSessionForm';
import { deleteCareSession, getCareSession } from '../../domain/careSessions/careSessionRepository';
import { formatDuration } from '../../domain/careSessions/careSessionText';
import { getFirstRecentDate } from '../../domain/careSessions/listRecentCareDays';
import type { ScreenProps } from '../../routeTypes';
import { useChangeAnnouncement } from '../../ui/announcements';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionHeader } from '../../ui/SectionHeader';
import { CareStepsCard } from './CareStepsCard';
import { SessionDeletedScreen } from './SessionDeletedScreen';

const ERROR_MESSAGES: Record<CareSessionFormError, string> = {
  noStep: 'Tick at least one step.',
  futureTime: 'That time is still to come. Choose an earlier time or day.',
  dateTooOld: 'Choose a day within the last 14 days.',
  sessionDeleted: 'This session was deleted in another window.',
};

export function CareSessionEditorScreen({
  route: { params },
}: ScreenProps<'CareSessionEditor'>): ReactElement {
  const sharedState = useSharedState();
  // Read once: the form is compared with the session as it was when the editor opened.
  const [editorProps] = useState((): SessionEditorProps | null => {
    if ('localDate' in params) {
      return { session: null, initialForm: createNewSessionForm(sharedState, params.localDate) };
    }
    const session = getCareSession(sharedState.database, params.sessionId);
    return session && { session, initialForm: createEditSessionForm(session) };
  });

  return editorProps === null ? <SessionDeletedScreen /> : <SessionEditor {...editorProps} />;
}

interface SessionEditorProps {
  /** Null when adding a session. */
  session: CareSession | null;
  initialForm: CareSessionForm;
}

function SessionEditor({ session, initialForm }: SessionEditorProps): ReactElement {
  const navigation = useNavigation();
  const sharedState = useSharedState();
  const { confirm } = useDialogs();
  const careDate = useCareDate();
  const [form, setForm] = useState(initialForm);
  const [error, setError] = useState<CareSessionFormError | null>(null);
  const { allowLeaving } = useUnsavedChangesGuard(!isDeepEqual(form, initialForm));
  const streakNote =
    getSessionStatus(form) === 'completed'
      ? 'This session counts toward your streak.'
      : 'Two minutes with Brush and Between teeth counts toward your streak.';
  useChangeAnnouncement(streakNote);

  function updateForm(changes: Partial<CareSessionForm>): void {
    setForm((previous) => ({ ...previous, ...changes }));
    setError(null);
  }

  function closeEditor(): void {
    allowLeaving();
    navigation.goBack();
  }

  const saveSession = useAction(() => {
    // The button can still be tapped during the closing transition.
    if (!navigation.isFocused()) return;
    const saveError = session
      ? editCareSession(sharedState, session, form)
      : addManualSession(sharedState, form);
    setError(saveError);
    if (saveError === null) closeEditor();
  }, 'The session wasn’t saved');

  const deleteSession = useAction(async ({ id, healthWritten }: CareSession) => {
    const healthNote = healthWritten
      ? ` Its entry in ${sharedState.healthStore.displayName} stays.`
      : '';
    const isConfirmed = await confirm({
      title: 'Delete this session?',
      message: `This can’t be undone, and it may change your streak.${healthNote}`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteCareSession(sharedState, id);
    closeEditor();
  }, 'The session wasn’t deleted');

  return (
    <Screen
      header={
        <ScreenHeader
          title={session ? 'Edit session' : 'Add session'}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <>
          {error && <Banner tone="danger" message={ERROR_MESSAGES[error]} />}
          <Button label="Save" onPress={saveSession.run} />
        </>
      }
    >
      <Card>
        <DateField
          label="Day"
          value={form.localDate}
          minDate={getFirstRecentDate(careDate)}
          maxDate={careDate}
          onChange={(localDate) => updateForm({ localDate })}
        />
        <TimeField
          label="Time"
          value={{ hour: form.hour, minute: form.minute }}
          onChange={updateForm}
        />
        <StepperRow
          label="Length"
          valueText={formatDuration(form.durationSec)}
          canDecrease={form.durationSec > MIN_DURATION_SEC}
          canIncrease={form.durationSec < MAX_FORM_DURATION_SEC}
          onStep={(direction) =>
            updateForm({ durationSec: stepDuration(form.durationSec, direction) })
          }
        />
      </Card>
      <SectionHeader title="What you did" />
      <CareStepsCard steps={form} onToggleStep={(step) => updateForm({ [step]: !form[step] })} />
      <AppText variant="caption" color="textSecondary" align="center">
        {streakNote}
      </AppText>
      {session && (
        <Button
          label="Delete session"
          icon={Trash}
          variant="danger"
          onPress={() => deleteSession.run(session)}
        />
      )}
    </Screen>
  );
}
