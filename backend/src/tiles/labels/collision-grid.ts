import type { MercatorPoint } from '@lookabout/domain';

const CELL_SIZE_PX = 64;
/** Exceeds the number of cell rows at the highest zoom. */
const CELL_KEY_STRIDE = 2 ** 24;

interface Circle extends MercatorPoint {
  radiusPx: number;
}

function listCellKeys({ x, y, radiusPx }: Circle): number[] {
  const toCell = (positionPx: number): number => Math.floor(positionPx / CELL_SIZE_PX);
  const keys: number[] = [];
  for (let column = toCell(x - radiusPx); column <= toCell(x + radiusPx); column++) {
    for (let row = toCell(y - radiusPx); row <= toCell(y + radiusPx); row++) {
      keys.push(column * CELL_KEY_STRIDE + row);
    }
  }
  return keys;
}

function overlapsCircle(first: Circle, second: Circle): boolean {
  return Math.hypot(first.x - second.x, first.y - second.y) < first.radiusPx + second.radiusPx;
}

/** A spatial hash of circles in world pixels. Unlike Flatbush, it can grow between queries. */
export class CollisionGrid {
  private readonly cells = new Map<number, Circle[]>();

  addCircle(circle: Circle): void {
    for (const key of listCellKeys(circle)) {
      this.cells.set(key, [...(this.cells.get(key) ?? []), circle]);
    }
  }

  hasCollision(circle: Circle): boolean {
    return listCellKeys(circle).some((key) =>
      this.cells.get(key)?.some((other) => overlapsCircle(circle, other)),
    );
  }
}
