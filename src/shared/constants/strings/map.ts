import { formatCount } from '../../utils/formatNumber';

export const mapStrings = {
  devicePosition: 'Your location',
  cluster: (firstName: string, otherCount: number): string =>
    `${firstName} and ${formatCount(otherCount, 'more tree')}`,
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  locate: 'Show my location',
  locating: 'Finding your location…',
  locationDenied: 'Allow location to see where you are.',
  exactSpot: 'Map of the exact spot',
  approximateArea: 'Map of the approximate area',
  pinPicker: {
    title: 'Drop a pin',
    hint: 'Tap where the tree stands, or move the map under the pin.',
    confirm: 'Use this spot',
    noSpot: 'Where is this tree?',
    zoomInFirst: 'Tap the map to zoom in.',
    nearTown: (town: string): string => `Near ${town}`,
    moved: (distance: string): string => `moved ${distance}`,
    noTown: 'Far from any town',
  },
};
