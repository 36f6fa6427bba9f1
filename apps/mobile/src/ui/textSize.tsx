import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { typography } from './tokens';

const MIN_LARGE_LINE_HEIGHT = typography.body.lineHeight * 1.5;

const IsTextLargeContext = createContext(false);

/** Measures a line of text, because Android's nonlinear scaling differs from its `fontScale`. */
export function TextSizeProvider({ children }: { children: ReactNode }): ReactElement {
  const [isTextLarge, setIsTextLarge] = useState(false);
  return (
    <IsTextLargeContext value={isTextLarge}>
      <View
        aria-hidden
        onLayout={(event) =>
          setIsTextLarge(event.nativeEvent.layout.height > MIN_LARGE_LINE_HEIGHT)
        }
        style={styles.sample}
      >
        <AppText>M</AppText>
      </View>
      {children}
    </IsTextLargeContext>
  );
}

/** True above 150% of the default text size, where decoration should give way to words. */
export function useIsTextLarge(): boolean {
  return use(IsTextLargeContext);
}

const styles = StyleSheet.create({ sample: { position: 'absolute', opacity: 0 } });
