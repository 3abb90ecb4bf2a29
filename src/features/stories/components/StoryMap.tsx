import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { MapPreview } from '@/features/map';

import type { Story } from '../types';

export interface StoryMapProps {
  location: Story['location'];
  style?: StyleProp<ViewStyle>;
}

export function StoryMap({
  location: { lat, lng, radiusMeters },
  style,
}: StoryMapProps): ReactElement {
  return (
    <MapPreview coordinates={{ lat, lng }} radiusMeters={radiusMeters ?? undefined} style={style} />
  );
}
