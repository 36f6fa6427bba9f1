import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useSnapshot } from '../../appWindow/useSnapshot';
import { GetModelCard } from '../../components/modelAssets/GetModelCard';
import type { Reading } from '../../database/schema/photoReadings';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

type FailureReason = NonNullable<Reading['failureReason']> | 'saveFailed';

const FAILURE_MESSAGES: Record<FailureReason, string> = {
  processKilled:
    'The app closed partway through, so this device may have run out of memory. Your photo is still saved. Close other apps, then retry.',
  background:
    'A reading stops when you leave the app. Your photo is still saved. Keep the app open while you retry.',
  refused:
    'The built-in text model didn’t describe this photo. It sometimes declines health topics, and that says nothing about your mouth.',
  unreadablePhoto:
    'The file of this photo is missing or can’t be opened. Retry, or take a new photo.',
  modelError: 'The model stopped unexpectedly. Your photo is still saved.',
  saveFailed: 'It couldn’t be saved. Your photo is still saved. Free up some storage, then retry.',
};

export function ReadingFailure({
  reason,
  onRetry,
}: {
  reason: FailureReason;
  onRetry: () => void;
}): ReactElement {
  const { modelAssets } = useSharedState();
  const isTextModelReady = useSnapshot(modelAssets, (assets) => assets.text.state === 'ready');
  const isTextModelOffered =
    reason === 'refused' && !isTextModelReady && modelAssets.hasEnoughMemory();
  return (
    <>
      <Banner tone="danger" title="This reading didn’t finish" message={FAILURE_MESSAGES[reason]} />
      <Button
        icon={RotateCw}
        label="Retry"
        variant={isTextModelOffered ? 'secondary' : 'primary'}
        onPress={onRetry}
      />
      {isTextModelOffered && <GetModelCard kinds={['text']} />}
    </>
  );
}
