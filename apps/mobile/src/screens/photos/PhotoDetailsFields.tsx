import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentDate } from '../../appWindow/useClockValue';
import { DateField } from '../../components/forms/DateField';
import { UrgentHelpCard } from '../../components/urgentCare/UrgentHelpCard';
import { MAX_PHOTO_NOTE_LENGTH, type PhotoDetails } from '../../domain/photos/photo';
import { isNoteTooLong } from '../../domain/photos/photoDetails';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { TextField } from '../../ui/TextField';
import { space } from '../../ui/tokens';
import { PhotoViewChips } from './PhotoViewChips';

interface PhotoDetailsFieldsProps {
  details: PhotoDetails;
  onChange: (changes: Partial<PhotoDetails>) => void;
  /** Says why the date is only a proposal. */
  dateWarning?: string | null;
}

export function PhotoDetailsFields({
  details: { photoView, localDate, note },
  onChange,
  dateWarning,
}: PhotoDetailsFieldsProps): ReactElement {
  const currentDate = useCurrentDate();
  return (
    <>
      <View role="group" aria-label="View">
        <AppText variant="label" color="textSecondary" style={styles.label}>
          View
        </AppText>
        <PhotoViewChips
          value={photoView}
          onChange={(value) => onChange({ photoView: value })}
          isWrapping
        />
      </View>
      {dateWarning && <Banner tone="warning" title="When was this taken?" message={dateWarning} />}
      <Card>
        <DateField
          label="Date taken"
          value={localDate}
          maxDate={currentDate}
          onChange={(value) => onChange({ localDate: value })}
        />
      </Card>
      <TextField
        label="Note (optional)"
        placeholder="Anything you noticed or felt"
        multiline
        value={note}
        onChangeText={(value) => onChange({ note: value })}
        characterLimit={MAX_PHOTO_NOTE_LENGTH}
        error={
          isNoteTooLong(note) ? `Shorten the note to ${MAX_PHOTO_NOTE_LENGTH} characters.` : null
        }
      />
      <UrgentHelpCard text={note} />
    </>
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: space.xs } });
