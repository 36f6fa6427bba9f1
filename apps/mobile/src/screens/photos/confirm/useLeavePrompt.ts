import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';

import { useAppWindow } from '../../../appWindow/appWindow';
import { useDialogs } from '../../../appWindow/dialogs';
import { useSharedState } from '../../../appWindow/sharedState';
import { useAction } from '../../../appWindow/useAction';
import { discardDraft, listDrafts } from '../../../domain/photos/draftRepository';

/** Asks whether to keep the window's drafts before any navigation removes the screen. */
export function useLeavePrompt(hasDrafts: boolean, storeNotes: () => void): void {
  const navigation = useNavigation();
  const context = useSharedState();
  const { windowId } = useAppWindow();
  const { chooseAction } = useDialogs();

  const leave = useAction(async (action: NavigationAction) => {
    const drafts = listDrafts(context.database, windowId);
    const choice = await chooseAction({
      title: drafts.length === 1 ? 'This photo isn’t saved yet' : 'These photos aren’t saved yet',
      actions: [
        { value: 'keep', label: 'Keep for later', icon: Clock },
        { value: 'discard', label: 'Discard', icon: Trash, isDestructive: true },
      ],
    });
    if (choice === 'keep') {
      storeNotes();
      navigation.dispatch(action);
    } else if (choice === 'discard') {
      // The screen closes itself once no draft is left.
      for (const draft of drafts) discardDraft(context, draft.id);
    }
  }, 'Your changes couldn’t be stored');

  usePreventRemove(hasDrafts, ({ data }) => leave.run(data.action));
}
