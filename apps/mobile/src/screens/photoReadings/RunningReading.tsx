import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { ActivityNote } from '../../components/inference/ActivityNote';
import { StreamingText } from '../../components/inference/StreamingText';
import { isAbortError } from '../../domain/operations/abortError';
import { createSnapshotStore } from '../../domain/operations/snapshotStore';
import { runReading, type ReadingStage } from '../../domain/photoReadings/runReading';
import type { PhotoEntry } from '../../domain/photos/photo';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { NoticedLabels } from './NoticedLabels';
import { ReadingFailure } from './ReadingFailure';
import { ReadingSkeleton } from './ReadingSkeleton';

interface RunningReadingProps {
  photo: PhotoEntry;
  onSaved: (readingId: string) => void;
  onRetry: () => void;
}

const STAGE_LABELS: Record<ReadingStage['name'], string> = {
  queued: 'Waiting for the model…',
  observing: 'Step 1 of 2: looking at the photo…',
  describing: 'Step 2 of 2: writing a description…',
};

/** Runs one reading for as long as it is mounted. */
export function RunningReading({
  photo: { id, localUri },
  onSaved,
  onRetry,
}: RunningReadingProps): ReactElement {
  const sharedState = useSharedState();
  const [stage, setStage] = useState<ReadingStage>({ name: 'queued' });
  const [description] = useState(() => createSnapshotStore(''));
  const [isSaveFailed, setIsSaveFailed] = useState(false);

  useEffect(() => {
    const controller = new AbortController();
    const options = {
      signal: controller.signal,
      onStageChange: setStage,
      onDescriptionChange: description.setSnapshot,
    };
    runReading(sharedState, { id, localUri }, options).then(
      (readingId) => {
        if (!readingId) return;
        AccessibilityInfo.announceForAccessibility('The reading has ended');
        onSaved(readingId);
      },
      (error: unknown) => setIsSaveFailed(!isAbortError(error)),
    );
    return () => controller.abort();
  }, [sharedState, id, localUri, description, onSaved]);

  if (isSaveFailed) return <ReadingFailure reason="saveFailed" onRetry={onRetry} />;
  return (
    <>
      {stage.name === 'describing' ? (
        <>
          <NoticedLabels labels={stage.visionLabels} />
          <StreamingText source={description} />
        </>
      ) : (
        <ReadingSkeleton />
      )}
      <Card isPadded>
        <ActivityNote label={STAGE_LABELS[stage.name]} />
        <AppText variant="secondary" color="textSecondary">
          This can take a minute or more. Leaving this screen cancels the reading.
        </AppText>
      </Card>
    </>
  );
}
