import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useSnapshot } from '../../appWindow/useSnapshot';
import { useSystemModelAvailability } from '../../components/inference/useSystemModelAvailability';
import { GetModelCard } from '../../components/modelAssets/GetModelCard';
import { listRequiredModelKinds } from '../../domain/photoReadings/listRequiredModelKinds';
import type { PhotoEntry } from '../../domain/photos/photo';
import { InsufficientMemory } from './InsufficientMemory';
import { RunningReading } from './RunningReading';

interface NewReadingProps {
  photo: PhotoEntry;
  onSaved: (readingId: string) => void;
}

/** Offers the missing models, and starts the reading once they are ready. */
export function NewReading({ photo, onSaved }: NewReadingProps): ReactElement | null {
  const { modelAssets } = useSharedState();
  const isFocused = useIsFocused();
  const [attemptCount, setAttemptCount] = useState(0);
  const isSystemModelAvailable = useSystemModelAvailability();
  const requiredKinds = listRequiredModelKinds(isSystemModelAvailable === true);
  const isReady = useSnapshot(modelAssets, (assets) =>
    requiredKinds.every((kind) => assets[kind].state === 'ready'),
  );

  if (isSystemModelAvailable === null) return null;
  if (!isReady) {
    return modelAssets.hasEnoughMemory() ? (
      <GetModelCard kinds={requiredKinds} />
    ) : (
      <InsufficientMemory photoId={photo.id} />
    );
  }
  // Unmounting cancels the reading, so a screen that covers this one cancels it too.
  if (!isFocused) return null;
  return (
    <RunningReading
      key={attemptCount}
      photo={photo}
      onSaved={onSaved}
      onRetry={() => setAttemptCount(attemptCount + 1)}
    />
  );
}
