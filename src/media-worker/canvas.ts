import type { Size } from '../shared/types/size';

export function createCanvasContext(
  { width, height }: Size,
  settings?: CanvasRenderingContext2DSettings,
): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { alpha: false, ...settings });
  if (context === null) {
    throw new Error(`Cannot create a ${width}×${height} canvas`);
  }
  return context;
}
