/** The side margins, as a fraction of the sheet's width. */
export const sideMarginRatio = 0.09;
export const linesPerTile = 16;
/** The height of the areas that `drawHeader` and `drawFooter` may paint. */
export const ornamentHeight = 160;

export interface Tile {
  width: number;
  height: number;
  lineHeight: number;
  /** The y coordinate just under the tile's first text baseline. */
  firstRuleY: number;
}

/** A stationery is drawn at 1 unit per point in parts, so that no sheet size stretches it. */
export interface StationeryArt {
  paper: string;
  ink: string;
  /** For datelines and placeholders. */
  faintInk: string;
  isTypewritten?: boolean;
  marginTop: number;
  marginBottom: number;
  /** Rectangular borders around the whole sheet, over the tiles and under the ornaments. */
  frames?: { inset: number; width: number; color: string }[];
  /** Repeats from the top of the sheet to the bottom. */
  drawTile?: (tile: Tile) => string[];
  /** The origin is the sheet's top left corner. */
  drawHeader?: (width: number) => string[];
  /** The origin is the sheet's bottom left corner, so y is negative. */
  drawFooter?: (width: number) => string[];
}
