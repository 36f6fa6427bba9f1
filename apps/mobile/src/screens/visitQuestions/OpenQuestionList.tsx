import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import type { VisitQuestion } from '../../domain/visitQuestions/visitQuestionRepository';
import { Card, Divider } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { createStyles } from '../../ui/theme';
import { layout } from '../../ui/tokens';
import { VisitQuestionRow, type QuestionHandlers } from './VisitQuestionRow';

const MOVE_UP = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN = { name: 'moveDown', label: 'Move down' };

interface OpenQuestionListProps extends QuestionHandlers {
  questions: VisitQuestion[];
  /** Scrolled while a row is dragged near its edge. */
  scrollRef: AnimatedRef<KeyboardAwareScrollViewRef>;
  onMove: (questionId: string, targetIndex: number) => void;
}

export function OpenQuestionList({
  questions,
  scrollRef,
  onMove,
  ...handlers
}: OpenQuestionListProps): ReactElement {
  const styles = useStyles();

  const dragHandle = questions.length > 1 && (
    <View style={styles.handleColumn}>
      <Sortable.Handle>
        <View testID="drag-handle" style={styles.handle}>
          <Icon icon={GripVertical} color="outline" />
        </View>
      </Sortable.Handle>
    </View>
  );

  function renderRow({ item, index }: { item: VisitQuestion; index: number }): ReactElement {
    return (
      <View style={styles.row}>
        {index > 0 && <Divider />}
        <VisitQuestionRow
          {...handlers}
          question={item}
          accessory={dragHandle}
          accessibilityActions={[
            ...(index > 0 ? [MOVE_UP] : []),
            ...(index < questions.length - 1 ? [MOVE_DOWN] : []),
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(item.id, nativeEvent.actionName === MOVE_UP.name ? index - 1 : index + 1)
          }
        />
      </View>
    );
  }

  return (
    <Card>
      <Sortable.Grid
        data={questions}
        renderItem={renderRow}
        customHandle
        dragActivationDelay={0}
        // Activation takes a frame, and the default of 5 points would cancel a quick drag within it.
        dragActivationFailOffset={layout.minTargetSize}
        overDrag="none"
        activeItemScale={1}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollRef}
        onDragEnd={({ key, toIndex }) => onMove(key, toIndex)}
      />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  handleColumn: { justifyContent: 'center' },
  handle: {
    width: layout.minTargetSize,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
