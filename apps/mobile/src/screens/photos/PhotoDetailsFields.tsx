import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentDate } from '../../appWindow/useClockValue';
import { DateField } from '../../components/forms/DateField';
import { PhotoLesionRow } from '../../components/lesions/PhotoLesionRow';
import { UrgentHelpCard } from '../../components/urgentCare/UrgentHelpCard';
import type { PhotoDetails, PhotoEntry } from '../../domain/photos/photo';
import { ALL_PHOTO_VIEWS, PHOTO_VIEW_LABELS } from '../../domain/photos/photoViews';
import { findNoteError, MAX_NOTE_LENGTH } from '../../domain/text/note';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TextField } from '../../ui/TextField';
import { space } from '../../ui/tokens';

const VIEW_OPTIONS = ALL_PHOTO_VIEWS.map((value) => ({ value, label: PHOTO_VIEW_LABELS[value] }));

interface PhotoDetailsFieldsProps {
  details: PhotoDetails & Pick<PhotoEntry, 'lesionId'>;
  onChange: (changes: Partial<PhotoDetails>) => void;
  /** Says why the date is only a proposal. */
  dateWarning?: string | null;
  /** Shown under the choice of view. */
  viewHint?: ReactNode;
}

export function PhotoDetailsFields({
  details: { photoView, lesionId, localDate, note },
  onChange,
  dateWarning,
  viewHint,
}: PhotoDetailsFieldsProps): ReactElement {
  const currentDate = useCurrentDate();
  return (
    <>
      {dateWarning && <Banner tone="warning" title="When was this taken?" message={dateWarning} />}
      <Card>
        <DateField
          label="Date taken"
          icon={CalendarDays}
          value={localDate}
          maxDate={currentDate}
          onChange={(value) => onChange({ localDate: value })}
        />
      </Card>
      {lesionId ? (
        <PhotoLesionRow lesionId={lesionId} isLinked={false} />
      ) : (
        <View style={styles.field}>
          <AppText variant="label" color="textSecondary" style={styles.label}>
            View
          </AppText>
          <SegmentedControl
            label="View"
            options={VIEW_OPTIONS}
            value={photoView}
            onChange={(value) => onChange({ photoView: value })}
          />
          {viewHint}
        </View>
      )}
      <TextField
        label="Note (optional)"
        placeholder="Anything you noticed or felt"
        multiline
        value={note}
        onChangeText={(value) => onChange({ note: value })}
        characterLimit={MAX_NOTE_LENGTH}
        error={findNoteError(note)}
      />
      <UrgentHelpCard text={note} />
    </>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 }, label: { paddingHorizontal: space.xs } });
