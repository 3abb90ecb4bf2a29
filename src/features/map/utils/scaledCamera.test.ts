import { panCamera, toMapCamera, toScaledCamera, zoomCamera } from './scaledCamera';

const SIZE = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

function createEquatorCamera(lng: number, zoom: number) {
  return toScaledCamera({ lat: 0, lng, zoom }, SIZE);
}

it('moves the camera west when the content is dragged right', () => {
  const camera = panCamera(createEquatorCamera(0, 2), { x: 256, y: 0 }, SIZE);

  expect(toMapCamera(camera).lng).toBe(-90);
});

it('pans across the antimeridian', () => {
  const camera = panCamera(createEquatorCamera(135, 2), { x: -256, y: 0 }, SIZE);

  expect(toMapCamera(camera).lng).toBe(-135);
});

it('stops at the top of the world', () => {
  const camera = panCamera(createEquatorCamera(0, 2), { x: 0, y: 5_000 }, SIZE);

  expect(camera.y / camera.unitsPerPoint).toBe(400);
});

it('keeps the focus of a zoom in place', () => {
  const before = createEquatorCamera(0, 5);

  const after = zoomCamera(before, 2, { x: 300, y: 400 }, SIZE);

  expect(after.x + 100 * after.unitsPerPoint).toBe(before.x + 100 * before.unitsPerPoint);
});

it.each([
  [1e9, 20],
  [1e-9, 2],
])('limits a magnification by %d to zoom %d', (factor, expectedZoom) => {
  const camera = zoomCamera(createEquatorCamera(0, 5), factor, CENTER, SIZE);

  expect(toMapCamera(camera).zoom).toBe(expectedZoom);
});
