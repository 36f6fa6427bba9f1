import { useFonts } from 'expo-font';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppWindowProvider } from './appWindow/appWindow';
import { DialogProvider } from './appWindow/dialogs';
import { ErrorBoundary } from './appWindow/ErrorBoundary';
import { SharedStateContext } from './appWindow/sharedState';
import { ToastProvider } from './appWindow/toasts';
import { UndoStackProvider } from './appWindow/UndoStackProvider';
import { useSetting } from './appWindow/useSetting';
import { useSnapshot } from './appWindow/useSnapshot';
import { WindowThemeProvider } from './appWindow/WindowThemeProvider';
import type { Launcher } from './createLauncher';
import { RootNavigator } from './navigation/RootNavigator';
import { AppLockGate } from './screens/appLock/AppLockGate';
import { DataDeletionGate } from './screens/dataDeletion/DataDeletionGate';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import { WindowErrorScreen } from './screens/recovery/WindowErrorScreen';
import type { Services } from './services/services';
import { fontSources } from './ui/fonts';
import { TextSizeProvider } from './ui/textSize';

interface WindowShellProps {
  windowId: string;
  services: Services;
  launcher: Launcher;
}

/** Everything that exists once per window: its size, theme, dialogs, undo stack and navigation. */
export function WindowShell({
  windowId,
  services,
  launcher,
}: WindowShellProps): ReactElement | null {
  const launch = useSnapshot(launcher);
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  // The splash screen stays until the first content is rendered.
  if (launch.status === 'loading' || (!areFontsLoaded && !fontError)) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppWindowProvider windowId={windowId}>
            {launch.status === 'ready' ? (
              <SharedStateContext value={launch.sharedState}>
                <JournalWindow services={services} />
              </SharedStateContext>
            ) : (
              <WindowThemeProvider
                colorScheme="system"
                systemAppearance={services.systemAppearance}
              >
                <OverlayProviders>
                  <RecoveryScreen
                    error={launch.error}
                    onRetry={launcher.launch}
                    onExport={launcher.exportRawFiles}
                    onDeleteAll={launcher.discardStoredData}
                  />
                </OverlayProviders>
              </WindowThemeProvider>
            )}
          </AppWindowProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function JournalWindow({ services }: { services: Services }): ReactElement {
  const colorScheme = useSetting('colorScheme');
  return (
    <WindowThemeProvider colorScheme={colorScheme} systemAppearance={services.systemAppearance}>
      <ErrorBoundary
        renderFallback={(error, retry) => <WindowErrorScreen error={error} onRetry={retry} />}
      >
        <DataDeletionGate>
          <AppLockGate>
            <OverlayProviders>
              <UndoStackProvider>
                <RootNavigator />
              </UndoStackProvider>
            </OverlayProviders>
          </AppLockGate>
        </DataDeletionGate>
      </ErrorBoundary>
    </WindowThemeProvider>
  );
}

function OverlayProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <TextSizeProvider>
      <ToastProvider>
        <DialogProvider>{children}</DialogProvider>
      </ToastProvider>
    </TextSizeProvider>
  );
}
