import type { ReactElement } from 'react';

import { UrgentHelpCard } from '../../components/urgentCare/UrgentHelpCard';
import { findNoteError, MAX_NOTE_LENGTH } from '../../domain/text/note';
import { TextField } from '../../ui/TextField';

interface LesionNoteFieldProps {
  note: string;
  placeholder: string;
  onChange: (note: string) => void;
}

export function LesionNoteField({
  note,
  placeholder,
  onChange,
}: LesionNoteFieldProps): ReactElement {
  return (
    <>
      <TextField
        label="Note (optional)"
        placeholder={placeholder}
        multiline
        value={note}
        onChangeText={onChange}
        characterLimit={MAX_NOTE_LENGTH}
        error={findNoteError(note)}
      />
      <UrgentHelpCard text={note} />
    </>
  );
}
