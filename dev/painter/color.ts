import { clamp, interpolate } from './random';

/** `0xRRGGBB`. */
export type Color = number;
export type Ramp = [shadow: Color, midtone: Color, highlight: Color];

function mixChannel(from: Color, to: Color, fraction: number, shift: number): number {
  return Math.round(interpolate((from >> shift) & 0xff, (to >> shift) & 0xff, fraction)) << shift;
}

export function mixColors(from: Color, to: Color, fraction: number): Color {
  const amount = clamp(fraction);
  return (
    mixChannel(from, to, amount, 16) |
    mixChannel(from, to, amount, 8) |
    mixChannel(from, to, amount, 0)
  );
}

export function mixRamps(from: Ramp, to: Ramp, fraction: number): Ramp {
  return [
    mixColors(from[0], to[0], fraction),
    mixColors(from[1], to[1], fraction),
    mixColors(from[2], to[2], fraction),
  ];
}

/** `light` runs from 0 for shadow to 1 for highlight. */
export function sampleRamp([shadow, midtone, highlight]: Ramp, light: number): Color {
  return light < 0.5
    ? mixColors(shadow, midtone, light * 2)
    : mixColors(midtone, highlight, light * 2 - 1);
}

export function formatColor(color: Color, alpha = 1): string {
  const rgba = color * 256 + Math.round(clamp(alpha) * 255);
  return `#${rgba.toString(16).padStart(8, '0')}`;
}
