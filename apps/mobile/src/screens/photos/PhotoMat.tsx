import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampValue } from '../../domain/numbers/clampValue';
import { ThemeProvider } from '../../ui/theme';
import { palettes, radius } from '../../ui/tokens';

interface PhotoMatProps {
  /** Width over height. An extreme ratio is limited, and the photo is letterboxed. */
  aspectRatio: number;
  minAspectRatio?: number;
  children: ReactNode;
}

const MAX_ASPECT_RATIO = 16 / 9;

/** A neutral backing for an uncropped photo, so that no theme color tints the gums. */
export function PhotoMat({
  aspectRatio,
  minAspectRatio = 3 / 4,
  children,
}: PhotoMatProps): ReactElement {
  const limitedRatio = clampValue(aspectRatio, minAspectRatio, MAX_ASPECT_RATIO);
  return (
    <View style={[styles.mat, { aspectRatio: limitedRatio }]}>
      <ThemeProvider themeName="viewer">{children}</ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  mat: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: radius.photo,
    backgroundColor: palettes.viewer.background,
  },
});
