import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import type { IconComponent } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { PortalHost } from '../ui/Portal';
import { Sheet } from '../ui/Sheet';
import { useRequiredContext } from './useRequiredContext';

interface MessageOptions {
  title: string;
  message?: string;
}

interface ConfirmOptions extends MessageOptions {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ActionSheetOptions<Value> extends MessageOptions {
  actions: readonly {
    value: Value;
    label: string;
    icon?: IconComponent;
    isDestructive?: boolean;
  }[];
}

interface Dialogs {
  /** Resolves to false when the dialog is cancelled or dismissed. */
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  showMessage: (options: MessageOptions) => Promise<void>;
  /** Resolves to the `value` of the chosen action, or to null when the sheet is dismissed. */
  chooseAction: <const Value>(options: ActionSheetOptions<Value>) => Promise<Value | null>;
}

type Close<Result> = (result: Result) => void;
type OpenDialog = <Result>(render: (close: Close<Result>) => ReactElement) => Promise<Result>;

const DialogsContext = createContext<Dialogs | null>(null);

/** Shows one dialog at a time, in the order of the calls, and hosts this window's sheets. */
export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [queue, setQueue] = useState<readonly ReactElement[]>([]);
  const [dialogs] = useState(() =>
    createDialogs(
      (render) =>
        new Promise((resolve) => {
          const dialog = render((result) => {
            setQueue((previousQueue) => previousQueue.filter((entry) => entry !== dialog));
            resolve(result);
          });
          Keyboard.dismiss();
          setQueue((previousQueue) => [...previousQueue, dialog]);
        }),
    ),
  );
  return (
    <DialogsContext value={dialogs}>
      <PortalHost>
        {children}
        {queue[0]}
      </PortalHost>
    </DialogsContext>
  );
}

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogsContext, 'DialogsContext');
}

function createDialogs(openDialog: OpenDialog): Dialogs {
  return {
    confirm: (options) => openDialog<boolean>((close) => renderConfirmation(options, close)),
    showMessage: (options) => openDialog<undefined>((close) => renderMessage(options, close)),
    chooseAction: (options) => openDialog((close) => renderActionSheet(options, close)),
  };
}

function renderConfirmation(
  { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }: ConfirmOptions,
  close: Close<boolean>,
): ReactElement {
  const cancel = (): void => {
    close(false);
  };
  return (
    <Dialog title={title} message={message} onDismiss={cancel}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => {
          close(true);
        }}
      />
      <Button label={cancelLabel} variant="text" onPress={cancel} />
    </Dialog>
  );
}

function renderMessage({ title, message }: MessageOptions, close: Close<undefined>): ReactElement {
  const dismiss = (): void => {
    close(undefined);
  };
  return (
    <Dialog title={title} message={message} onDismiss={dismiss}>
      <Button label="OK" onPress={dismiss} />
    </Dialog>
  );
}

function renderActionSheet<Value>(
  { title, message, actions }: ActionSheetOptions<Value>,
  close: Close<Value | null>,
): ReactElement {
  return (
    <Sheet
      title={title}
      onClose={() => {
        close(null);
      }}
    >
      {message ? <AppText color="textSecondary">{message}</AppText> : null}
      <Card>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'accent'}
            hasChevron={false}
            onPress={() => {
              close(action.value);
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
