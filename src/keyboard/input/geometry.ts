import type { KeyDefinition, KeyLayout, KeyRow } from './layouts';

/** In dp, from the top left corner of the key area. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A key with its touch cell, which includes the gaps around it. */
export interface PositionedKey extends Point, Size {
  /** The key's row and column, so keys of different pages can share an id. */
  id: string;
  definition: KeyDefinition;
}

export interface KeyGeometry extends Size {
  keys: readonly PositionedKey[];
}

/** The row of long-press characters above a key. */
export interface AlternatesPopup extends Point {
  /** From left to right. */
  texts: readonly string[];
  cellWidth: number;
  selectedIndex: number;
}

const POPUP_CELL_WIDTH = 38;
const POPUP_WIDE_CELL_WIDTH = 56;

function positionRow(
  { keys, columnCount }: KeyRow,
  rowIndex: number,
  { width, height }: Size,
): PositionedKey[] {
  const fillCount = keys.filter(key => key.width === 'fill').length;
  const freeColumnCount = keys.reduce(
    (count, key) => count - (key.width === 'fill' ? 0 : (key.width ?? 1)),
    columnCount,
  );
  const columnWidth = width / columnCount;
  let nextX = fillCount === 0 ? (freeColumnCount * columnWidth) / 2 : 0;
  return keys.map((definition, columnIndex) => {
    const keyColumnCount =
      definition.width === 'fill'
        ? freeColumnCount / fillCount
        : (definition.width ?? 1);
    const x = nextX;
    nextX += keyColumnCount * columnWidth;
    return {
      id: `${rowIndex}:${columnIndex}`,
      definition,
      x,
      y: rowIndex * height,
      width: nextX - x,
      height,
    };
  });
}

export function createGeometry(layout: KeyLayout, size: Size): KeyGeometry {
  const rowSize = { width: size.width, height: size.height / layout.length };
  return {
    ...size,
    keys: layout.flatMap((row, index) => positionRow(row, index, rowSize)),
  };
}

/** Returns 0 for a point inside the key's cell. */
export function getDistanceToKey(key: PositionedKey, { x, y }: Point): number {
  return Math.hypot(
    Math.max(key.x - x, 0, x - key.x - key.width),
    Math.max(key.y - y, 0, y - key.y - key.height),
  );
}

/** Every point belongs to the nearest key of its row, so there are no dead zones. */
export function findKeyAt(
  geometry: KeyGeometry,
  point: Point,
): PositionedKey | undefined {
  const y = Math.min(Math.max(point.y, 0), geometry.height - 1);
  const row = geometry.keys.filter(key => y >= key.y && y < key.y + key.height);
  return row.find(key => point.x < key.x + key.width) ?? row.at(-1);
}

export function getKeyCenter(key: PositionedKey): Point {
  return { x: key.x + key.width / 2, y: key.y + key.height / 2 };
}

/** Puts `alternates[0]` above the key, and the others on the side that has room. */
export function createPopup(
  key: PositionedKey,
  alternates: readonly string[],
  areaWidth: number,
): AlternatesPopup {
  const isWide = alternates.some(text => text.length > 1);
  const cellWidth = Math.min(
    isWide ? POPUP_WIDE_CELL_WIDTH : POPUP_CELL_WIDTH,
    areaWidth / alternates.length,
  );
  const centerX = getKeyCenter(key).x;
  const width = cellWidth * alternates.length;
  const opensLeft = centerX > areaWidth / 2;
  const preferredX = opensLeft
    ? centerX + cellWidth / 2 - width
    : centerX - cellWidth / 2;
  const x = Math.min(Math.max(preferredX, 0), areaWidth - width);
  const popup = { x, y: key.y, cellWidth, texts: alternates, selectedIndex: 0 };
  const selectedIndex = findPopupIndex(popup, centerX);
  const texts = opensLeft ? alternates.slice(1).reverse() : alternates.slice(1);
  texts.splice(selectedIndex, 0, ...alternates.slice(0, 1));
  return { ...popup, texts, selectedIndex };
}

export function findPopupIndex(popup: AlternatesPopup, x: number): number {
  const index = Math.floor((x - popup.x) / popup.cellWidth);
  return Math.min(Math.max(index, 0), popup.texts.length - 1);
}
