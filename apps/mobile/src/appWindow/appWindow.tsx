import { createContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { layout } from '../ui/tokens';
import { useRequiredContext } from './useRequiredContext';

export interface AppWindow {
  windowId: string;
  width: number;
  height: number;
  /** Wide enough for the side rail and two panes. */
  isWide: boolean;
}

const AppWindowContext = createContext<AppWindow | null>(null);

interface AppWindowProviderProps {
  windowId: string;
  children: ReactNode;
}

/** Measures its own root, because `Dimensions` follows only one of several iPad windows. */
export function AppWindowProvider({ windowId, children }: AppWindowProviderProps): ReactElement {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const appWindow = useMemo(
    () => size && { windowId, ...size, isWide: size.width >= layout.minWideWidth },
    [windowId, size],
  );

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    setSize({ width, height });
  }

  return (
    <View testID={`window-${windowId}`} style={styles.root} onLayout={handleLayout}>
      {appWindow && <AppWindowContext value={appWindow}>{children}</AppWindowContext>}
    </View>
  );
}

export function useAppWindow(): AppWindow {
  return useRequiredContext(AppWindowContext, 'AppWindowContext');
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
