import type { MapPoint } from "./mercator";

/**
 * The map comes one sheet at a time. Level L lays a grid of 2^L cells a side over the world, and a sheet
 * is the four cells around one crossing of that grid, so it covers any view of up to one cell.
 */
export type SheetId = { level: number; column: number; row: number };

/** A request names a grid crossing and no more, so this level bounds what it tells about the viewer. */
export const FINEST_SHEET_LEVEL = 7;

/** A sheet's shapes are whole numbers from 0 to this, both ways. */
export const SHEET_EXTENT = 16_384;

/** The sheet that covers a view, whose longer side is `span` of the map's square. */
export function sheetFor(centre: MapPoint, span: number): SheetId {
  const level = Math.max(0, Math.min(FINEST_SHEET_LEVEL, Math.floor(-Math.log2(span))));
  const cells = 2 ** level;
  const crossing = (share: number): number => Math.max(0, Math.min(cells, Math.round(share * cells)));
  return { level, column: crossing(centre.x), row: crossing(centre.y) };
}

/** The sheet's north-west corner and side, on the map's square. */
export function sheetFrame({ level, column, row }: SheetId): MapPoint & { side: number } {
  const cell = 2 ** -level;
  return { x: (column - 1) * cell, y: (row - 1) * cell, side: 2 * cell };
}
