import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LabeledAction } from '../ui/labeledAction';
import { Toast } from '../ui/Toast';
import { ToastClearanceContext } from '../ui/toastClearance';
import { layout, space } from '../ui/tokens';
import { useRequiredContext } from './useRequiredContext';

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 8_000;

interface ToastOptions {
  message: string;
  action?: LabeledAction;
}

interface Toasts {
  /** Replaces the toast that is showing. */
  showToast: (options: ToastOptions) => void;
}

const ToastsContext = createContext<Toasts | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [toasts] = useState<Toasts>({ showToast: setToast });
  const [clearances, setClearances] = useState<readonly { height: number }[]>([]);

  const requestClearance = useCallback((height: number) => {
    const clearance = { height };
    setClearances((previous) => [...previous, clearance]);
    return () => {
      setClearances((previous) => previous.filter((entry) => entry !== clearance));
    };
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      () => {
        setToast(null);
      },
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => {
      clearTimeout(timeout);
    };
  }, [toast]);

  const bottom = Math.max(insets.bottom, ...clearances.map(({ height }) => height)) + space.md;
  const action = toast?.action;
  return (
    <ToastsContext value={toasts}>
      <View style={styles.fill}>
        <ToastClearanceContext value={requestClearance}>{children}</ToastClearanceContext>
        {toast && (
          <KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.layer, { bottom }]}>
            <Toast
              key={toast.message}
              message={toast.message}
              action={
                action && {
                  label: action.label,
                  onPress: () => {
                    setToast(null);
                    action.onPress();
                  },
                }
              }
            />
          </KeyboardStickyView>
        )}
      </View>
    </ToastsContext>
  );
}

export function useToast(): Toasts {
  return useRequiredContext(ToastsContext, 'ToastsContext');
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: {
    position: 'absolute',
    left: layout.screenMargin,
    right: layout.screenMargin,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
