import { useState, type ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useQuery } from '../../appWindow/useQuery';
import { useUnsavedChangesGuard } from '../../appWindow/useUnsavedChangesGuard';
import { adjustTransform } from '../../domain/photoAlignment/adjustTransform';
import {
  getPairAlignment,
  saveManualAlignment,
} from '../../domain/photoAlignment/alignmentRepository';
import {
  IDENTITY_TRANSFORM,
  type SimilarityTransform,
} from '../../domain/photoAlignment/similarityTransform';
import { getComparedPair, type ComparedPair } from '../../domain/photoComparison/comparedPair';
import type { ScreenProps } from '../../routeTypes';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { AdjustmentStage } from './AdjustmentStage';
import { DeletedPhotoScreen } from './DeletedPhotoScreen';
import { FractionSlider } from './FractionSlider';
import { NudgeButtons } from './NudgeButtons';
import { ViewerScreen } from './ViewerScreen';

interface AlignmentEditorProps {
  pair: ComparedPair;
  onClose: () => void;
}

export function AdjustAlignmentScreen({
  navigation,
  route,
}: ScreenProps<'AdjustAlignment'>): ReactElement {
  const { olderPhotoId, newerPhotoId, isWatchedSpot = false } = route.params;
  const pair = useQuery(getComparedPair, [olderPhotoId, newerPhotoId], isWatchedSpot);
  if (!pair) return <DeletedPhotoScreen onBack={navigation.goBack} />;
  return <AlignmentEditor pair={pair} onClose={navigation.goBack} />;
}

function AlignmentEditor({ pair, onClose }: AlignmentEditorProps): ReactElement {
  const context = useSharedState();
  const { status, analysis, transform: savedTransform } = useQuery(getPairAlignment, pair);
  const [suggestion] = useState(status === 'suggested' ? analysis : null);
  const transform = useSharedValue(suggestion?.transform ?? savedTransform);
  const fade = useSharedValue(0.5);
  const [isChanged, setIsChanged] = useState(false);
  const { allowLeaving } = useUnsavedChangesGuard(isChanged);

  function changeTransform(nextTransform: SimilarityTransform): void {
    transform.set(nextTransform);
    setIsChanged(true);
  }

  const saving = useAction(() => {
    saveManualAlignment(context, pair, transform.get());
    allowLeaving();
    onClose();
  }, 'The adjustment wasn’t saved');

  return (
    <ViewerScreen
      header={<ScreenHeader title="Line up" backKind="close" onBack={onClose} />}
      stage={
        <AdjustmentStage
          pair={pair}
          transform={transform}
          fade={fade}
          onGestureStart={() => setIsChanged(true)}
        />
      }
      footer={<Button label="Save" onPress={saving.run} />}
    >
      <FractionSlider label="Fade to the newer photo" fraction={fade} />
      <AppText variant="secondary" color="textSecondary" align="center">
        {suggestion
          ? 'This is a suggestion. Check that the teeth match, and move the older photo if they don’t.'
          : 'Drag, pinch and turn the older photo until the teeth match. Your photos aren’t changed.'}
      </AppText>
      <NudgeButtons
        onNudge={(change) => changeTransform(adjustTransform(transform.get(), change))}
      />
      <ButtonRow>
        <Button variant="text" label="Reset" onPress={() => changeTransform(IDENTITY_TRANSFORM)} />
        <Button
          variant="text"
          label="Automatic"
          isDisabled={!analysis}
          onPress={() => changeTransform(analysis?.transform ?? IDENTITY_TRANSFORM)}
        />
      </ButtonRow>
    </ViewerScreen>
  );
}
