import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { PhotoImage } from '../../../components/photos/PhotoImage';
import {
  moveCropCorner,
  moveCropRect,
  type CropCorner,
  type CropRect,
} from '../../../domain/photos/cropRect';
import { fitAspectRatio } from '../../../domain/photos/fitAspectRatio';
import type { PhotoFiles } from '../../../domain/photos/photo';
import type { ImageSize } from '../../../services/imageProcessor';
import { createStyles } from '../../../ui/theme';
import { layout, radius, space } from '../../../ui/tokens';
import { useLayoutSize } from '../../../ui/useLayoutSize';

const CORNERS: CropCorner[] = [
  { horizontalEdge: 'left', verticalEdge: 'top' },
  { horizontalEdge: 'right', verticalEdge: 'top' },
  { horizontalEdge: 'left', verticalEdge: 'bottom' },
  { horizontalEdge: 'right', verticalEdge: 'bottom' },
];

const HANDLE_SIZE = layout.minTargetSize;
const MOVE_STEP = 0.05;
const MOVE_ACTIONS = [
  { name: 'moveLeft', label: 'Move left', x: -MOVE_STEP, y: 0 },
  { name: 'moveRight', label: 'Move right', x: MOVE_STEP, y: 0 },
  { name: 'moveUp', label: 'Move up', x: 0, y: -MOVE_STEP },
  { name: 'moveDown', label: 'Move down', x: 0, y: MOVE_STEP },
];

interface CropEditorProps {
  photo: PhotoFiles;
  rect: SharedValue<CropRect>;
}

/** The photo under a rectangle that is dragged by its inside or by a corner. */
export function CropEditor({ photo, rect }: CropEditorProps): ReactElement {
  const styles = useStyles();
  const [bounds, handleLayout] = useLayoutSize();
  const imageBounds = {
    width: Math.max(0, bounds.width - HANDLE_SIZE),
    height: Math.max(0, bounds.height - HANDLE_SIZE),
  };
  const size = fitAspectRatio(imageBounds, photo.width / photo.height);
  const { width, height } = size;

  const drag = Gesture.Pan().onChange(({ changeX, changeY }) => {
    rect.set(moveCropRect(rect.get(), changeX / width, changeY / height));
  });

  // The shade is a border as wide as the part that is cut off on each side.
  const shadeStyle = useAnimatedStyle(() => ({
    borderLeftWidth: rect.get().left * width,
    borderTopWidth: rect.get().top * height,
    borderRightWidth: (1 - rect.get().right) * width,
    borderBottomWidth: (1 - rect.get().bottom) * height,
  }));

  function performMoveAction(actionName: string): void {
    const action = MOVE_ACTIONS.find(({ name }) => name === actionName);
    if (action) rect.set(moveCropRect(rect.get(), action.x, action.y));
  }

  return (
    <View onLayout={handleLayout} style={styles.bounds}>
      <View style={styles.stage}>
        <View style={size}>
          <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
          <Animated.View style={[styles.shade, shadeStyle]}>
            <GestureDetector gesture={drag}>
              <View
                accessible
                role="img"
                aria-label="Crop area"
                accessibilityActions={MOVE_ACTIONS.map(({ name, label }) => ({ name, label }))}
                onAccessibilityAction={({ nativeEvent }) =>
                  performMoveAction(nativeEvent.actionName)
                }
                style={styles.area}
              />
            </GestureDetector>
          </Animated.View>
        </View>
        {CORNERS.map((corner) => (
          <CornerHandle
            key={`${corner.horizontalEdge}-${corner.verticalEdge}`}
            corner={corner}
            rect={rect}
            imageSize={size}
          />
        ))}
      </View>
    </View>
  );
}

interface CornerHandleProps {
  corner: CropCorner;
  rect: SharedValue<CropRect>;
  imageSize: ImageSize;
}

function CornerHandle({
  corner,
  rect,
  imageSize: { width, height },
}: CornerHandleProps): ReactElement {
  const styles = useStyles();
  const drag = Gesture.Pan()
    .minDistance(0)
    .onChange(({ changeX, changeY }) => {
      rect.set(moveCropCorner(rect.get(), corner, changeX / width, changeY / height));
    });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: rect.get()[corner.horizontalEdge] * width },
      { translateY: rect.get()[corner.verticalEdge] * height },
    ],
  }));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[styles.handle, positionStyle]}>
        <View style={styles.knob} />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStyles((colors) => ({
  bounds: { flex: 1, margin: space.sm, alignItems: 'center', justifyContent: 'center' },
  // The padding keeps each handle inside its parent, outside of which it would get no touches.
  stage: { position: 'absolute', padding: HANDLE_SIZE / 2 },
  shade: { ...StyleSheet.absoluteFill, borderColor: colors.scrim },
  area: { flex: 1, borderWidth: 1.5, borderColor: colors.text },
  handle: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: space.xl,
    height: space.xl,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
}));
