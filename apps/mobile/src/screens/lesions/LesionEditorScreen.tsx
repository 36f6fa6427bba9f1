import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useCurrentDate } from '../../appWindow/useClockValue';
import { useQuery } from '../../appWindow/useQuery';
import { useUnsavedChangesGuard } from '../../appWindow/useUnsavedChangesGuard';
import { DateField } from '../../components/forms/DateField';
import { LESION_KINDS } from '../../database/schema/lesions';
import type { LesionFields, LesionKind } from '../../domain/lesions/lesion';
import { addLesion, getMaxFirstNoticedDate, updateLesion } from '../../domain/lesions/lesionEdits';
import { getLesion } from '../../domain/lesions/lesionRepository';
import { LESION_KIND_NOUNS } from '../../domain/lesions/lesionText';
import { findNoteError } from '../../domain/text/note';
import type { ScreenProps } from '../../routeTypes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionHeader } from '../../ui/SectionHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { FormError } from './FormError';
import { LesionNoteField } from './LesionNoteField';
import { LocationPicker } from './LocationPicker';

const KIND_OPTIONS = LESION_KINDS.map((value) => ({
  value,
  label: value === 'other' ? 'Other' : LESION_KIND_NOUNS[value],
}));

const KIND_HINTS: Record<LesionKind, string> = {
  sore: 'An ulcer or raw place',
  patch: 'A red or white area',
  lump: 'A bump or thickened area',
  other: 'Anything else',
};

function findFormError({ kind, location, note = '' }: Partial<LesionFields>): string | null {
  if (!kind) return 'Choose what it is first.';
  if (!location) return 'Choose where it is first.';
  return findNoteError(note) ? 'Shorten the note first.' : null;
}

export function LesionEditorScreen({
  navigation,
  route,
}: ScreenProps<'LesionEditor'>): ReactElement {
  const { lesionId = '', ...suggestedFields } = route.params ?? {};
  const context = useSharedState();
  const currentDate = useCurrentDate();
  const lesion = useQuery(getLesion, lesionId);
  // Only touched fields are held here, so the others follow edits made in another window.
  const [changes, setChanges] = useState<Partial<LesionFields>>({});
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const { allowLeaving } = useUnsavedChangesGuard(Object.keys(changes).length > 0);

  // The kind has no default, since it decides the advice.
  const fields: Partial<LesionFields> = { ...suggestedFields, ...lesion, ...changes };
  const { kind, location, firstNoticedDate = currentDate, note = '' } = fields;
  const error = findFormError(fields);
  const changeFields = (changed: Partial<LesionFields>): void =>
    setChanges((current) => ({ ...current, ...changed }));

  const save = useAction(async () => {
    setHasAttemptedSave(true);
    if (!kind || !location || error) return;
    if (lesion) {
      await updateLesion(context, lesion.id, changes);
      allowLeaving();
      navigation.goBack();
    } else {
      const newLesionId = addLesion(context, { kind, location, firstNoticedDate, note });
      allowLeaving();
      navigation.replace('LesionDetail', { lesionId: newLesionId });
    }
  }, 'The spot couldn’t be saved');

  return (
    <Screen
      header={
        <ScreenHeader
          title={lesion ? 'Edit spot' : 'New spot'}
          backKind="close"
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <>
          <FormError message={hasAttemptedSave ? error : null} />
          <Button label={lesion ? 'Save changes' : 'Start watching'} onPress={save.run} />
        </>
      }
    >
      <SectionHeader title="What is it?" value={kind && KIND_HINTS[kind]} />
      <SegmentedControl
        label="What is it?"
        options={KIND_OPTIONS}
        value={kind ?? null}
        onChange={(value) => changeFields({ kind: value })}
      />
      <Card>
        <DateField
          label="First noticed"
          icon={CalendarDays}
          value={firstNoticedDate}
          maxDate={getMaxFirstNoticedDate(lesion, currentDate)}
          onChange={(value) => changeFields({ firstNoticedDate: value })}
        />
      </Card>
      <SectionHeader title="Where is it?" value="As you see it in a mirror" />
      <LocationPicker
        location={location ?? null}
        onChange={(value) => changeFields({ location: value })}
      />
      <LesionNoteField
        note={note}
        placeholder="Its size, its color, whether it hurts"
        onChange={(value) => changeFields({ note: value })}
      />
    </Screen>
  );
}
