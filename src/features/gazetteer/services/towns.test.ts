import { findNearestTown, listTowns } from './towns';

describe('findNearestTown', () => {
  it.each([
    ['Bath', 51.38, -2.36],
    ['Buenos Aires', -34.61, -58.38],
    ['Łódź', 51.75, 19.46],
    ['Longyearbyen', 78.22, 15.63],
  ])('finds %s', (expectedName, lat, lng) => {
    expect(findNearestTown({ lat, lng })).toBe(expectedName);
  });

  it('finds a town 28 km away', () => {
    expect(findNearestTown({ lat: -23.95, lng: 133.884 })).toBe('Alice Springs');
  });

  it('returns null 33 km from the nearest town', () => {
    expect(findNearestTown({ lat: -24, lng: 133.884 })).toBeNull();
  });

  it('returns null at a pole', () => {
    expect(findNearestTown({ lat: -90, lng: 0 })).toBeNull();
  });
});

describe('listTowns', () => {
  it('lists only the largest city of a region at a low zoom', () => {
    const towns = listTowns({ west: -3, south: 51, east: 1, north: 52 }, 4);

    expect(towns.map((town) => town.name)).toEqual(['London']);
  });

  it('lists towns on both sides of the antimeridian', () => {
    const towns = listTowns({ west: 177, south: -22, east: 186, north: -16 }, 8);

    expect(towns.map((town) => town.name)).toEqual(expect.arrayContaining(['Suva', 'Nuku‘alofa']));
  });
});
