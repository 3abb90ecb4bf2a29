import { getPreviewLocation } from './previewLocation';

it('snaps an approximate location to the grid and omits its place name', () => {
  const tree = { lat: 51.50736, lng: -0.12776, placeName: '12 Elm Road' };

  expect(getPreviewLocation(tree, false)).toEqual({
    lat: 51.51,
    lng: -0.13,
    placeName: null,
    radiusMeters: 1500,
  });
});
