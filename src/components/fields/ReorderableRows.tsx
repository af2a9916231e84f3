import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createUseStyles } from '../../context/theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../context/theme/tokens';
import { useReducedMotion } from '../../context/theme/useReducedMotion';
import { getDropIndex } from '../../utils/forms/listRows';
import { Icon } from '../controls/Icon';

interface ReorderableRowsProps {
  /** Names one row, in lower case. */
  rowLabel: string;
  rowCount: number;
  /** `handle` is the grip that drags the row. */
  renderRow(index: number, handle: ReactNode): ReactNode;
  onMove(fromIndex: number, toIndex: number): void;
}

interface Drag {
  fromIndex: number;
  toIndex: number;
  rowHeight: number;
}

/** Below the scroll view's own threshold, so that a drag on the handle wins. */
const ACTIVATION_DISTANCE = 3;
const SHIFT_DURATION_MS = 120;

/** Rows that change order by a drag on their handle, or by the handle's accessibility actions. */
export function ReorderableRows({ rowLabel, rowCount, renderRow, onMove }: ReorderableRowsProps): ReactNode {
  const rowHeights = useRef<number[]>([]);
  const [drag, setDrag] = useState<Drag>();
  const findDropIndex = (fromIndex: number, translationY: number): number =>
    getDropIndex(rowHeights.current.slice(0, rowCount), fromIndex, translationY);

  function updateDrag(fromIndex: number, translationY: number): void {
    const toIndex = findDropIndex(fromIndex, translationY);
    const rowHeight = rowHeights.current[fromIndex] ?? 0;
    setDrag(current => (current?.toIndex === toIndex ? current : { fromIndex, toIndex, rowHeight }));
  }

  function moveTo(fromIndex: number, toIndex: number): void {
    if (toIndex !== fromIndex && toIndex >= 0 && toIndex < rowCount) {
      onMove(fromIndex, toIndex);
    }
  }

  return (
    <View>
      {Array.from({ length: rowCount }, (_, index) => (
        <DraggableRow
          key={index}
          index={index}
          handleLabel={`Reorder ${rowLabel} ${index + 1} of ${rowCount}`}
          drag={drag}
          renderRow={renderRow}
          onMeasure={height => {
            rowHeights.current[index] = height;
          }}
          onDrag={translationY => updateDrag(index, translationY)}
          onDrop={translationY => moveTo(index, findDropIndex(index, translationY))}
          onRelease={() => setDrag(undefined)}
          onStep={direction => moveTo(index, index + direction)}
        />
      ))}
    </View>
  );
}

interface DraggableRowProps extends Pick<ReorderableRowsProps, 'renderRow'> {
  index: number;
  handleLabel: string;
  drag: Drag | undefined;
  onMeasure(height: number): void;
  onDrag(translationY: number): void;
  onDrop(translationY: number): void;
  /** The gesture has ended, with or without a drop. */
  onRelease(): void;
  onStep(direction: 1 | -1): void;
}

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

function DraggableRow({
  index,
  handleLabel,
  drag,
  renderRow,
  onMeasure,
  onDrag,
  onDrop,
  onRelease,
  onStep,
}: DraggableRowProps): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(0));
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

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationY }) => {
      translateY.setValue(translationY);
      onDrag(translationY);
    })
    .onEnd(({ translationY }, isSuccess) => isSuccess && onDrop(translationY))
    .onFinalize(() => {
      translateY.setValue(0);
      onRelease();
    });

  const handle = (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="button"
        aria-label={handleLabel}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'moveUp' ? -1 : 1)}
        style={styles.handle}
      >
        <Icon glyph={GripVertical} color={isDragged ? 'accentText' : 'secondaryText'} />
      </View>
    </GestureDetector>
  );
  return (
    <Animated.View
      onLayout={event => onMeasure(event.nativeEvent.layout.height)}
      style={[styles.row, isDragged && styles.draggedRow, { transform: [{ translateY }] }]}
    >
      {renderRow(index, handle)}
    </Animated.View>
  );
}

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
