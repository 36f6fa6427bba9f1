import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import { space } from '../../ui/tokens';

const CONFIRMATION_WORD = 'DELETE';

interface TypedDeleteConfirmationProps {
  onConfirm: () => void;
  isDeleting: boolean;
}

/** A field and a Delete All button that is enabled once the field says DELETE, in any letter case. */
export function TypedDeleteConfirmation({
  onConfirm,
  isDeleting,
}: TypedDeleteConfirmationProps): ReactElement {
  const [text, setText] = useState('');
  return (
    <View style={styles.form}>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button
        label="Delete All"
        variant="danger"
        icon={Trash}
        isDisabled={text.trim().toUpperCase() !== CONFIRMATION_WORD}
        isLoading={isDeleting}
        onPress={onConfirm}
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: space.md } });
