import { useMemo, useRef, useState } from 'react';
import { getDropIndex } from '../../utils/forms/listRows';

export interface Drag {
  fromIndex: number;
  toIndex: number;
  rowHeight: number;
}

/** The drag state that the rows of one list share. */
export interface RowDrag {
  /** Undefined while no row is dragged. */
  drag: Drag | undefined;
  onMeasure(index: number, height: number): void;
  onDrag(index: number, translationY: number): void;
  onDrop(index: number, translationY: number): void;
  /** The gesture has ended, with or without a drop. */
  onRelease(): void;
  onStep(index: number, direction: 1 | -1): void;
}

/** Tracks a row's drag, and calls `onMove` when the row gets a new index. `onMove` must be stable. */
export function useRowDrag(rowCount: number, onMove: (fromIndex: number, toIndex: number) => void): RowDrag {
  const rowHeights = useRef<number[]>([]);
  const [drag, setDrag] = useState<Drag>();

  const handlers = useMemo((): Omit<RowDrag, 'drag'> => {
    const findDropIndex = (fromIndex: number, translationY: number): number =>
      getDropIndex(rowHeights.current.slice(0, rowCount), fromIndex, translationY);

    function moveTo(fromIndex: number, toIndex: number): void {
      if (toIndex !== fromIndex && toIndex >= 0 && toIndex < rowCount) {
        onMove(fromIndex, toIndex);
      }
    }

    return {
      onMeasure: (index, height) => {
        rowHeights.current[index] = height;
      },
      onDrag: (fromIndex, translationY) => {
        const toIndex = findDropIndex(fromIndex, translationY);
        const rowHeight = rowHeights.current[fromIndex] ?? 0;
        setDrag(current => (current?.toIndex === toIndex ? current : { fromIndex, toIndex, rowHeight }));
      },
      onDrop: (index, translationY) => moveTo(index, findDropIndex(index, translationY)),
      onRelease: () => setDrag(undefined),
      onStep: (index, direction) => moveTo(index, index + direction),
    };
  }, [rowCount, onMove]);
  return useMemo(() => ({ ...handlers, drag }), [handlers, drag]);
}
