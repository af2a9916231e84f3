import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createUseStyles } from '../../context/theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../context/theme/tokens';
import { useReducedMotion } from '../../context/theme/useReducedMotion';
import { Icon } from '../controls/Icon';
import type { Drag, RowDrag } from './useRowDrag';

/** Below the scroll view's own threshold, so that a drag on the handle wins. */
const ACTIVATION_DISTANCE = 3;
const SHIFT_DURATION_MS = 120;

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface DraggableRowProps {
  index: number;
  handleLabel: string;
  rowDrag: RowDrag;
  /** `handle` is the grip that drags the row. */
  renderRow(handle: ReactNode): ReactNode;
}

/** A row that changes its position by a drag on its handle, or by the handle's accessibility actions. */
export function DraggableRow({ index, handleLabel, rowDrag, renderRow }: DraggableRowProps): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(0));
  const { drag } = rowDrag;
  const isDragged = drag?.fromIndex === index;
  const hasDrag = drag !== undefined;
  const shift = drag ? getShift(index, drag) : 0;

  useLayoutEffect(() => {
    if (!hasDrag) {
      translateY.setValue(0);
    } else if (!isDragged) {
      const duration = isMotionReduced ? 0 : SHIFT_DURATION_MS;
      Animated.timing(translateY, { toValue: shift, duration, useNativeDriver: false }).start();
    }
  }, [hasDrag, isDragged, isMotionReduced, shift, translateY]);

  const style = useMemo(
    () => [styles.row, isDragged && styles.draggedRow, { transform: [{ translateY }] }],
    [styles, isDragged, translateY],
  );
  return (
    <Animated.View onLayout={event => rowDrag.onMeasure(index, event.nativeEvent.layout.height)} style={style}>
      {renderRow(<DragHandle index={index} label={handleLabel} rowDrag={rowDrag} translateY={translateY} />)}
    </Animated.View>
  );
}

interface DragHandleProps extends Pick<DraggableRowProps, 'index' | 'rowDrag'> {
  label: string;
  translateY: Animated.Value;
}

const DragHandle = memo(function DragHandle({ index, label, rowDrag, translateY }: DragHandleProps): ReactNode {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationY }) => {
      translateY.setValue(translationY);
      rowDrag.onDrag(index, translationY);
    })
    .onEnd(({ translationY }, isSuccess) => isSuccess && rowDrag.onDrop(index, translationY))
    .onFinalize(() => {
      translateY.setValue(0);
      rowDrag.onRelease();
    });
  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => rowDrag.onStep(index, nativeEvent.actionName === 'moveUp' ? -1 : 1)}
        style={useStyles().handle}
      >
        <Icon glyph={GripVertical} color={rowDrag.drag?.fromIndex === index ? 'accentText' : 'secondaryText'} />
      </View>
    </GestureDetector>
  );
});

/** A row that the dragged one has passed moves into the space it left. */
function getShift(index: number, { fromIndex, toIndex, rowHeight }: Drag): number {
  if (index > fromIndex && index <= toIndex) {
    return -rowHeight;
  }
  return index < fromIndex && index >= toIndex ? rowHeight : 0;
}

const useStyles = createUseStyles(colors => ({
  row: { marginHorizontal: -SPACING.sm, paddingHorizontal: SPACING.sm },
  draggedRow: { zIndex: 1, borderRadius: RADIUS.control, backgroundColor: colors.control },
  handle: {
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    marginLeft: -SPACING.lg,
    marginRight: -SPACING.xs,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
