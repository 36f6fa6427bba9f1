import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { Overlay } from './Overlay';
import { createStyles } from './theme';
import { space } from './tokens';

interface DialogProps {
  title: string;
  message?: string;
  onDismiss: () => void;
  /** The buttons. */
  children: ReactNode;
}

export function Dialog({ title, message, onDismiss, children }: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Overlay label={title} position="center" onDismiss={onDismiss}>
      <View style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {message ? <AppText color="textSecondary">{message}</AppText> : null}
          <View style={styles.buttons}>{children}</View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  dialog: {
    width: '86%',
    maxWidth: 380,
    maxHeight: '84%',
    alignSelf: 'center',
    borderRadius: 28,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: { gap: space.sm, padding: space.xxl, paddingBottom: space.xl },
  buttons: { gap: space.sm, marginTop: space.md },
}));
