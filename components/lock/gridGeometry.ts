import { DOT_INDICES, getDotPosition, GRID_SIZE } from '@/domain/pattern';

export interface Point {
  x: number;
  y: number;
}

export const CELL_SIZE = 96;
export const GRID_WIDTH = CELL_SIZE * GRID_SIZE;
export const DOT_RADIUS = 28;

/** Below CELL_SIZE / √5, so a line to a dot two columns and one row away selects no other dot. */
const HIT_RADIUS = 34;

export function getDotCenter(dotIndex: number): Point {
  const { row, column } = getDotPosition(dotIndex);
  return { x: (column + 0.5) * CELL_SIZE, y: (row + 0.5) * CELL_SIZE };
}

export function findDotAt(point: Point): number | undefined {
  return DOT_INDICES.find((dotIndex) => {
    const center = getDotCenter(dotIndex);
    return Math.hypot(point.x - center.x, point.y - center.y) <= HIT_RADIUS;
  });
}
