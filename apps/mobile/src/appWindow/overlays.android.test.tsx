import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderHook, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogProvider, useDialogs } from './dialogs';
import { ToastProvider, useToast } from './toasts';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 393, height: 852 },
  insets: { top: 0, bottom: 0, left: 0, right: 0 },
};
const DELETE_PHOTO = { title: 'Delete this photo?', confirmLabel: 'Delete' };

jest.useFakeTimers();

function Providers({ children }) {
  return (
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <ToastProvider>
        <DialogProvider>
          <Text>Screen content</Text>
          {children}
        </DialogProvider>
      </ToastProvider>
    </SafeAreaProvider>
  );
}

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

/** Calls `open` with the dialogs and returns a mock that receives the dialog's result. */
function openDialog(open) {
  const { result } = renderHook(useDialogs, { wrapper: Providers });
  const onResult = jest.fn();
  act(() => void open(result.current).then(onResult));
  return onResult;
}

function showToast(options) {
  const { result } = renderHook(useToast, { wrapper: Providers });
  act(() => result.current.showToast(options));
}

describe('dialogs', () => {
  test.each([
    ['Delete', true],
    ['Cancel', false],
  ])('pressing %s resolves a confirmation to %s', async (buttonName, expectedResult) => {
    const onResult = openDialog(({ confirm }) => confirm(DELETE_PHOTO));

    await pressButton(buttonName);

    expect(onResult).toHaveBeenCalledWith(expectedResult);
  });

  test('the back button cancels a confirmation', async () => {
    const onResult = openDialog(({ confirm }) => confirm(DELETE_PHOTO));

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(onResult).toHaveBeenCalledWith(false);
  });

  test('an open dialog hides the screen from screen readers', () => {
    openDialog(({ confirm }) => confirm(DELETE_PHOTO));

    expect(screen.queryByText('Screen content')).toBeNull();
  });

  test('a second dialog waits for the first', async () => {
    openDialog(({ showMessage }) =>
      Promise.all([showMessage({ title: 'First' }), showMessage({ title: 'Second' })]),
    );
    expect(screen.queryByText('Second')).toBeNull();

    await pressButton('OK');

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  test('an action sheet resolves to the value of the chosen action', async () => {
    const actions = [
      { value: 'rotate', label: 'Rotate' },
      { value: 'flip', label: 'Flip' },
    ];
    const onResult = openDialog(({ chooseAction }) => chooseAction({ title: 'Photo', actions }));

    await pressButton('Flip');

    expect(onResult).toHaveBeenCalledWith('flip');
  });
});

describe('toasts', () => {
  test('a toast is announced', () => {
    showToast({ message: 'Photo saved' });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Photo saved');
  });

  test('a toast disappears after four seconds', () => {
    showToast({ message: 'Saved' });
    expect(screen.getByText('Saved')).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(4000));

    expect(screen.queryByText('Saved')).toBeNull();
  });

  test('pressing the action runs it', async () => {
    const onPress = jest.fn();
    showToast({ message: 'Deleted', action: { label: 'Undo', onPress } });

    await pressButton('Undo');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('pressing the action closes the toast', async () => {
    showToast({ message: 'Deleted', action: { label: 'Undo', onPress: jest.fn() } });

    await pressButton('Undo');

    expect(screen.queryByText('Deleted')).toBeNull();
  });
});

describe('the unsaved changes guard', () => {
  const Stack = createNativeStackNavigator();

  function renderChangedForm() {
    const navigation = createNavigationContainerRef();
    const wrapper = ({ children }) => (
      <Providers>
        <NavigationContainer
          ref={navigation}
          initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}
        >
          <Stack.Navigator>
            <Stack.Screen name="List">{() => null}</Stack.Screen>
            <Stack.Screen name="Form">{() => children}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </Providers>
    );
    const { result } = renderHook(() => useUnsavedChangesGuard(true), { wrapper });
    return { navigation, guard: result.current };
  }

  test.each([
    ['Keep editing', 'Form'],
    ['Discard', 'List'],
  ])('going back and pressing %s ends on %s', async (buttonName, expectedRouteName) => {
    const { navigation } = renderChangedForm();
    act(() => navigation.goBack());

    await pressButton(buttonName);

    expect(navigation.getCurrentRoute().name).toBe(expectedRouteName);
  });

  test('allowLeaving skips the question', () => {
    const { navigation, guard } = renderChangedForm();

    guard.allowLeaving();
    act(() => navigation.goBack());

    expect(navigation.getCurrentRoute().name).toBe('List');
  });
});
