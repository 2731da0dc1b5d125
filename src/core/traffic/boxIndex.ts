import type { Point } from './geometry';

const ROW_HEIGHT = 24;

/** A rectangle whose center is at `x`, `y`. */
export type Box = Point & { width: number; height: number };

export function areOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) * 2 < first.width + second.width &&
    Math.abs(first.y - second.y) * 2 < first.height + second.height
  );
}

function getRowRange({ y, height }: Box): { firstRow: number; lastRow: number } {
  return {
    firstRow: Math.floor((y - height / 2) / ROW_HEIGHT),
    lastRow: Math.floor((y + height / 2) / ROW_HEIGHT),
  };
}

/** Groups boxes into horizontal rows, so that an overlap test reads only the rows that it spans. */
export class BoxIndex {
  private readonly boxesByRow = new Map<number, Box[]>();

  constructor(boxes: Box[]) {
    for (const box of boxes) this.addBox(box);
  }

  addBox(box: Box): void {
    const { firstRow, lastRow } = getRowRange(box);
    for (let row = firstRow; row <= lastRow; row++) {
      const boxes = this.boxesByRow.get(row);
      if (boxes) boxes.push(box);
      else this.boxesByRow.set(row, [box]);
    }
  }

  hasOverlap(box: Box): boolean {
    const { firstRow, lastRow } = getRowRange(box);
    for (let row = firstRow; row <= lastRow; row++) {
      if (this.boxesByRow.get(row)?.some((other) => areOverlapping(box, other))) return true;
    }
    return false;
  }
}
