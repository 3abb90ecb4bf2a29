import { getVideoSettings } from './videoSettings';

const OPTIONS = { visitIds: [], photoSeconds: 0.5, hasCrossfade: true, hasDates: true };

it.each([
  [3 / 4, 1080, 1440],
  [4 / 3, 1440, 1080],
  [1296 / 855, 1636, 1080],
  [5, 1920, 1080],
])('sizes a video of aspect ratio %d as %d×%d', (aspectRatio, width, height) => {
  expect(getVideoSettings(aspectRatio, OPTIONS).size).toEqual({ width, height });
});

it('fits the crossfade inside the time of a photo', () => {
  expect(getVideoSettings(1, OPTIONS)).toMatchObject({
    framesPerPhoto: 15,
    crossfadeFrameCount: 6,
  });
});

it('has no crossfade frames when the crossfade is off', () => {
  expect(getVideoSettings(1, { ...OPTIONS, hasCrossfade: false }).crossfadeFrameCount).toBe(0);
});
