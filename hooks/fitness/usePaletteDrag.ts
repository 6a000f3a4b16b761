import { selectionAsync } from 'expo-haptics';
import { type RefObject, useRef, useState } from 'react';
import type { View } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { Point, Rect } from '@/core/math/geometry';
import { clamp } from '@/core/math/scalar';
import type { Move } from '@/core/schemas/move';

interface WindowPosition {
  absoluteX: number;
  absoluteY: number;
}

export interface PaletteDragHandlers {
  startDrag(move: Move, position: WindowPosition): void;
  updateDrag(position: WindowPosition): void;
  /** `position` is null when the system cancelled the gesture. */
  endDrag(move: Move, position: WindowPosition | null): void;
}

/** Positions are relative to the top left corner of the list's frame. */
export interface PaletteDrag {
  listFrameRef: RefObject<View | null>;
  setHeaderHeight(height: number): void;
  setScrollOffset(offset: number): void;
  dragHandlers: PaletteDragHandlers;
  draggedMove: Move | null;
  pointer: SharedValue<Point>;
  /** Null while the pointer is outside the list. */
  indicatorY: number | null;
}

/** Follows a move from the palette into a list of equally tall rows, which can only reorder its own. */
export function usePaletteDrag(
  rowHeight: number,
  rowCount: number,
  onDrop: (move: Move, index: number) => void,
): PaletteDrag {
  const listFrameRef = useRef<View>(null);
  const frameRef = useRef<Rect>({ x: 0, y: 0, width: 0, height: 0 });
  const scrollOffsetRef = useRef(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [draggedMove, setDraggedMove] = useState<Move | null>(null);
  const [indicatorY, setIndicatorY] = useState<number | null>(null);
  const pointer = useSharedValue({ x: 0, y: 0 });

  function findDropTarget({ absoluteX, absoluteY }: WindowPosition): { index: number; y: number } | null {
    const pointerY = absoluteY - frameRef.current.y;
    if (pointerY < 0 || pointerY > frameRef.current.height) return null;
    if (absoluteX > frameRef.current.x + frameRef.current.width) return null;
    const firstRowY = headerHeight - scrollOffsetRef.current;
    const index = clamp(Math.round((pointerY - firstRowY) / rowHeight), 0, rowCount);
    return { index, y: clamp(firstRowY + index * rowHeight, 0, frameRef.current.height) };
  }

  function updateDrag(position: WindowPosition): void {
    pointer.set({ x: position.absoluteX - frameRef.current.x, y: position.absoluteY - frameRef.current.y });
    setIndicatorY(findDropTarget(position)?.y ?? null);
  }

  const dragHandlers: PaletteDragHandlers = {
    startDrag(move, position) {
      void selectionAsync();
      setDraggedMove(move);
      listFrameRef.current?.measureInWindow((x, y, width, height) => {
        frameRef.current = { x, y, width, height };
        updateDrag(position);
      });
    },
    updateDrag,
    endDrag(move, position) {
      setDraggedMove(null);
      const target = position && findDropTarget(position);
      if (target) onDrop(move, target.index);
    },
  };

  return {
    listFrameRef,
    setHeaderHeight,
    setScrollOffset: (offset) => void (scrollOffsetRef.current = offset),
    dragHandlers,
    draggedMove,
    pointer,
    indicatorY,
  };
}
