import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';

import type { Color } from './color';
import type { Season } from './season';
import type { SpeciesTraits } from './species';

// Scene units: the frame is FRAME_HEIGHT tall, with x = 0 at the trunk and y = 0 at the top.
export const FRAME_HEIGHT = 1200;
export const HORIZON_Y = 880;
export const TRUNK_FOOT_Y = 1035;
/** The scene extends past the widest frame, so that a hand-held shot shows no edge. */
export const SCENE_HALF_WIDTH = 1150;
export const SCENE_MARGIN = 70;

export interface Scene {
  context: SKRSContext2D;
  seed: number;
  takenAtLocal: string;
  traits: SpeciesTraits;
  season: Season;
  /** From 0 for a sapling to 1 for a full-grown tree. */
  growth: number;
  /** Nothing farther from the trunk than this is in the frame. */
  visibleHalfWidth: number;
}

/** Adds a pointed oval to the path. It costs half as much as `context.ellipse`. */
export function addLeafShape(
  context: SKRSContext2D,
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  rotation = 0,
): void {
  const cos = Math.cos(rotation);
  const sin = Math.sin(rotation);
  const [tipX, tipY] = [cos * radiusX * 1.2, sin * radiusX * 1.2];
  const [sideX, sideY] = [-sin * radiusY * 2, cos * radiusY * 2];
  context.moveTo(x + tipX, y + tipY);
  context.quadraticCurveTo(x + sideX, y + sideY, x - tipX, y - tipY);
  context.quadraticCurveTo(x - sideX, y - sideY, x + tipX, y + tipY);
}

const TEXEL_SIZE = 4;

/** Fills the band from `top` to `bottom` with a soft texture of `getColor`. */
export function paintTexture(
  { context, visibleHalfWidth }: Scene,
  top: number,
  bottom: number,
  getColor: (x: number, y: number) => Color,
): void {
  const columnCount = Math.ceil((visibleHalfWidth * 2) / TEXEL_SIZE);
  const rowCount = Math.ceil((bottom - top) / TEXEL_SIZE);
  const texture = createCanvas(columnCount, rowCount);
  const image = texture.getContext('2d').createImageData(columnCount, rowCount);
  const pixels = new DataView(image.data.buffer, image.data.byteOffset);
  for (let row = 0; row < rowCount; row += 1) {
    for (let column = 0; column < columnCount; column += 1) {
      const color = getColor(column * TEXEL_SIZE - visibleHalfWidth, top + row * TEXEL_SIZE);
      pixels.setUint32((row * columnCount + column) * 4, color * 256 + 0xff);
    }
  }
  texture.getContext('2d').putImageData(image, 0, 0);
  context.drawImage(texture, -visibleHalfWidth, top, visibleHalfWidth * 2, bottom - top);
}
