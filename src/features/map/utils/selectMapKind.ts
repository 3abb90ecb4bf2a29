interface MapConditions {
  hasGoogleMap: boolean;
  hasGoogleMapLoaded: boolean;
  isOffline: boolean;
}

/** Offline, Google's map stays blank unless it has cached tiles, so it shows only once it loads. */
export function selectMapKind(conditions: MapConditions): 'google' | 'offline' {
  const { hasGoogleMap, hasGoogleMapLoaded, isOffline } = conditions;
  return hasGoogleMap && (hasGoogleMapLoaded || !isOffline) ? 'google' : 'offline';
}
