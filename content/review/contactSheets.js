import sharp from 'sharp';
import { measureText } from '../drawing/font.js';
import { palette } from '../drawing/palette.js';
import { rasterizeSvg } from '../drawing/rasterize.js';
import { createElement, createGroup, createRect, serializeSvg } from '../drawing/svg.js';
import { FIGURE_WIDTH } from '../figures/parts/figure.js';

const COLUMN_COUNT = 4;
const TILE_PIXEL_WIDTH = 360;
const GAP_PIXELS = 12;
const MAX_SHEET_PIXEL_HEIGHT = 1500;
const CAPTION_HEIGHT = 20;
const ANNOTATION_FONT_SIZE = 11;
// Not in the palette, so an annotation cannot be mistaken for part of a figure.
const ANNOTATION_COLOR = '#d000d0';

function createAnnotation(text, { x, y }) {
  const style = { fontSize: ANNOTATION_FONT_SIZE, fill: ANNOTATION_COLOR, stroke: 'none' };
  return createElement('text', { x, y, ...style }, [text]);
}

function outlineRegion({ id, x, y, width, height }) {
  const idX = x + width - measureText(id, ANNOTATION_FONT_SIZE) - 2;
  return [
    createRect({ x, y, width, height, stroke: ANNOTATION_COLOR, strokeDasharray: '3 3' }),
    createAnnotation(id, { x: idX, y: y + height - 2 }),
  ];
}

/** Renders a caption above a picture. Each layer's `top` is in pixels from the tile's top. */
function renderTile({ caption, picture }) {
  const scale = TILE_PIXEL_WIDTH / FIGURE_WIDTH;
  const height = CAPTION_HEIGHT + Math.ceil((picture.height * FIGURE_WIDTH) / picture.width);
  const elements = [
    createRect({
      width: FIGURE_WIDTH,
      height: CAPTION_HEIGHT,
      fill: palette.white,
      stroke: 'none',
    }),
    createAnnotation(caption, { x: 2, y: ANNOTATION_FONT_SIZE + 2 }),
    createGroup((picture.regions ?? []).map(outlineRegion), {
      transform: `translate(0 ${CAPTION_HEIGHT})`,
    }),
  ];
  const overlaySvg = serializeSvg({ width: FIGURE_WIDTH, height, elements, strokeWidth: 1 });
  const pixelWidth = TILE_PIXEL_WIDTH;
  const picturePng = rasterizeSvg(picture.svg, { pixelWidth, background: palette.white });
  return {
    pixelHeight: Math.ceil(height * scale),
    layers: [
      { input: picturePng, top: Math.round(CAPTION_HEIGHT * scale) },
      { input: rasterizeSvg(overlaySvg, { pixelWidth }), top: 0 },
    ],
  };
}

function getColumnLeft(columnIndex) {
  return GAP_PIXELS + columnIndex * (TILE_PIXEL_WIDTH + GAP_PIXELS);
}

function layOutSheets(tiles) {
  const sheets = [];
  for (let startIndex = 0; startIndex < tiles.length; startIndex += COLUMN_COUNT) {
    const rowTiles = tiles.slice(startIndex, startIndex + COLUMN_COUNT);
    const rowHeight = Math.max(...rowTiles.map((tile) => tile.pixelHeight)) + GAP_PIXELS;
    if (sheets.length === 0 || sheets.at(-1).height + rowHeight > MAX_SHEET_PIXEL_HEIGHT) {
      sheets.push({ height: GAP_PIXELS, layers: [] });
    }
    const sheet = sheets.at(-1);
    rowTiles.forEach((tile, columnIndex) => {
      const left = getColumnLeft(columnIndex);
      for (const { input, top } of tile.layers) {
        sheet.layers.push({ input, left, top: sheet.height + top });
      }
    });
    sheet.height += rowHeight;
  }
  return sheets;
}

function encodeSheet({ height, layers }) {
  const width = getColumnLeft(COLUMN_COUNT);
  const canvas = sharp({ create: { width, height, channels: 3, background: palette.gray } });
  return canvas.composite(layers).png().toBuffer();
}

/**
 * Renders captioned pictures in a grid, with each tap region outlined and marked with its id.
 * @param {Array<{ caption: string, picture: { svg, width, height, regions? } }>} entries
 * @returns {Promise<Buffer[]>} PNG sheets of at most 1500 px each way.
 */
export function renderContactSheets(entries) {
  return Promise.all(layOutSheets(entries.map(renderTile)).map(encodeSheet));
}
