import Expand from 'lucide-react-native/icons/expand';
import Shrink from 'lucide-react-native/icons/shrink';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useCloseWhenRemoved } from '../../appWindow/useCloseWhenRemoved';
import { useQuery } from '../../appWindow/useQuery';
import { expandCropRect, FULL_CROP_RECT, isFullCropRect } from '../../domain/photos/cropRect';
import { getDraft, updateDraft } from '../../domain/photos/draftRepository';
import type { ScreenProps } from '../../routeTypes';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ThemeProvider } from '../../ui/theme';
import { CropEditor } from './crop/CropEditor';
import { Toolbar } from './Toolbar';

const RESIZE_STEP = 0.05;

export function CropPhotoScreen({ navigation, route }: ScreenProps<'CropPhoto'>): ReactElement {
  const { draftId } = route.params;
  const context = useSharedState();
  const draft = useQuery(getDraft, draftId);
  const rect = useSharedValue(draft?.crop ?? FULL_CROP_RECT);
  useCloseWhenRemoved(!draft);

  const applyCrop = useAction(() => {
    updateDraft(context, draftId, { crop: isFullCropRect(rect.get()) ? null : rect.get() });
    navigation.goBack();
  }, 'The crop couldn’t be stored');

  const resizeRect = (distance: number): void => rect.set(expandCropRect(rect.get(), distance));

  return (
    <ThemeProvider themeName="viewer">
      <Screen
        isScrollable={false}
        isFullWidth
        header={<ScreenHeader title="Crop" backKind="close" onBack={() => navigation.goBack()} />}
        footer={
          <>
            <Toolbar
              tools={[
                { icon: Shrink, label: 'Tighter', onPress: () => resizeRect(-RESIZE_STEP) },
                { icon: Expand, label: 'Wider', onPress: () => resizeRect(RESIZE_STEP) },
                { icon: Undo2, label: 'Reset', onPress: () => rect.set(FULL_CROP_RECT) },
              ]}
            />
            <Button label="Done" onPress={applyCrop.run} />
          </>
        }
      >
        {draft && <CropEditor photo={draft} rect={rect} />}
      </Screen>
    </ThemeProvider>
  );
}
