import { useNavigation } from '@react-navigation/native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { useAppWindow } from '../../../appWindow/appWindow';
import { useDialogs } from '../../../appWindow/dialogs';
import { useSharedState } from '../../../appWindow/sharedState';
import { useAction } from '../../../appWindow/useAction';
import { useQuery } from '../../../appWindow/useQuery';
import { listDrafts } from '../../../domain/photos/draftRepository';
import { recoverDrafts } from '../../../domain/photos/recoverDrafts';
import { formatCount } from '../../../domain/text/formatCount';
import { Banner } from '../../../ui/Banner';
import { describeImportFailures } from '../../../components/photos/describeImportFailures';

/** Leads back to the window's drafts, including those recovered after a process kill. */
export function UnsavedDraftsBanner({ isHidden }: { isHidden: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const context = useSharedState();
  const { windowId } = useAppWindow();
  const { showMessage } = useDialogs();
  const draftCount = useQuery(listDrafts, windowId).length;

  const recovery = useAction(async () => {
    const failures = await recoverDrafts(context, windowId);
    if (failures.length > 0) await showMessage(describeImportFailures(failures));
  }, 'Your unsaved photos couldn’t be opened');
  const startRecovery = useEffectEvent(() => recovery.run());
  useEffect(() => {
    startRecovery();
  }, []);

  if (isHidden || draftCount === 0) return null;
  return (
    <Banner
      icon={ImagePlus}
      title={`${formatCount(draftCount, 'photo')} not saved yet`}
      message="Everything is as you left it."
      action={{ label: 'Review and save', onPress: () => navigation.navigate('ConfirmPhotos') }}
    />
  );
}
