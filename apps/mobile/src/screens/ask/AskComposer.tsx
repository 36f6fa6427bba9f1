import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isQuestionTooLong, MAX_QUESTION_LENGTH } from '../../domain/ask/askController';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { TextField } from '../../ui/TextField';
import { space } from '../../ui/tokens';

interface AskComposerProps {
  isAnswering: boolean;
  /** The draft is kept until `onQuestionSaved` is called. */
  onSend: (question: string, onQuestionSaved: () => void) => void;
  onStop: () => void;
}

export function AskComposer({ isAnswering, onSend, onStop }: AskComposerProps): ReactElement {
  const [draft, setDraft] = useState('');
  const isTooLong = isQuestionTooLong(draft);
  return (
    <>
      <View style={styles.row}>
        <TextField
          label="Your question"
          isLabelHidden
          isCompact
          multiline
          placeholder="Ask a question"
          value={draft}
          onChangeText={setDraft}
          characterLimit={MAX_QUESTION_LENGTH}
          error={isTooLong ? 'Shorten your question to send it.' : null}
          style={styles.field}
        />
        <View style={styles.button}>
          {isAnswering ? (
            <IconButton icon={Square} label="Stop" variant="primary" onPress={onStop} />
          ) : (
            <IconButton
              icon={ArrowUp}
              label="Send"
              variant="primary"
              isDisabled={draft.trim() === '' || isTooLong}
              onPress={() => onSend(draft, () => setDraft(''))}
            />
          )}
        </View>
      </View>
      <AppText variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.5}>
        Educational only, not a diagnosis. Can be wrong.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  field: { flex: 1 },
  button: { marginTop: space.xs },
});
