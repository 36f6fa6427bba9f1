import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useCloseWhenRemoved } from '../../appWindow/useCloseWhenRemoved';
import { useQuery } from '../../appWindow/useQuery';
import { useUnsavedChangesGuard } from '../../appWindow/useUnsavedChangesGuard';
import { HISTORY_ICONS } from '../../components/lesions/lesionIcons';
import { LESION_CHANGES } from '../../database/schema/lesions';
import { isWorsening } from '../../domain/lesions/getLesionAdvice';
import type { LesionChange } from '../../domain/lesions/lesion';
import { addCheckIn } from '../../domain/lesions/lesionEdits';
import { getLesion } from '../../domain/lesions/lesionRepository';
import { EVENT_LABELS, formatLesionTitle } from '../../domain/lesions/lesionText';
import { findNoteError } from '../../domain/text/note';
import type { ScreenProps } from '../../routeTypes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CheckRow } from '../../ui/CheckRow';
import { Icon } from '../../ui/Icon';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenIntro } from '../../ui/ScreenIntro';
import { FormError } from './FormError';
import { LesionNoteField } from './LesionNoteField';

function findFormError(change: LesionChange | null, note: string): string | null {
  if (!change) return 'Choose how it looks first.';
  return findNoteError(note) ? 'Shorten the note first.' : null;
}

export function LesionCheckInScreen({
  navigation,
  route,
}: ScreenProps<'LesionCheckIn'>): ReactElement {
  const { lesionId } = route.params;
  const context = useSharedState();
  const lesion = useQuery(getLesion, lesionId);
  const [change, setChange] = useState<LesionChange | null>(null);
  const [note, setNote] = useState('');
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const { allowLeaving } = useUnsavedChangesGuard(Boolean(lesion && (change ?? note)));
  useCloseWhenRemoved(!lesion);
  const error = findFormError(change, note);

  const save = useAction(async (shouldAddPhoto: boolean) => {
    setHasAttemptedSave(true);
    if (!change || error) return;
    await addCheckIn(context, lesionId, { change, note });
    allowLeaving();
    navigation.popTo('LesionDetail', { lesionId, shouldAddPhoto });
  }, 'The check-in couldn’t be saved');

  if (!lesion) return <Screen>{null}</Screen>;

  return (
    <Screen
      header={<ScreenHeader title="Check in" backKind="close" onBack={() => navigation.goBack()} />}
      footer={
        <>
          <FormError message={hasAttemptedSave ? error : null} />
          <Button label="Save check-in" onPress={() => save.run(false)} />
        </>
      }
    >
      <ScreenIntro title="How does it look today?" message={formatLesionTitle(lesion)} />
      <Card>
        {LESION_CHANGES.map((option) => (
          <CheckRow
            key={option}
            role="radio"
            title={EVENT_LABELS[option]}
            trailing={
              <Icon
                icon={HISTORY_ICONS[option]}
                color={isWorsening(option) ? 'warning' : 'accent'}
              />
            }
            isChecked={option === change}
            onChange={() => setChange(option)}
          />
        ))}
      </Card>
      <LesionNoteField note={note} placeholder="Anything else that changed" onChange={setNote} />
      <Button
        label="Save and add a photo"
        icon={Camera}
        variant="secondary"
        onPress={() => save.run(true)}
      />
    </Screen>
  );
}
