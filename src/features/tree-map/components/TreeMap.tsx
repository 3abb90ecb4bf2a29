import { keepPreviousData } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';
import { router, useIsFocused } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapCanvas, MapControls, type MapPin, REGION_ZOOM } from '@/features/map';
import { DraftBanner, getTreeSummary } from '@/features/trees';
import { useDiaryQuery } from '@/lib/diary/hooks';
import type { MapHandle } from '@/lib/platform';
import { useDevicePosition } from '@/lib/platform/hooks';
import { Button, LargeTextScrollView } from '@/shared/components';
import { treeMapStrings } from '@/shared/constants/strings/treeMap';
import { radii, shadows, spacing } from '@/shared/constants/theme';

import { useMapCentering } from '../hooks/useMapCentering';
import { EmptyMapCard } from './EmptyMapCard';
import { MapTopBar } from './MapTopBar';
import { StatusBarScrim } from './StatusBarScrim';
import { TreeChoiceSheet } from './TreeChoiceSheet';
import { TreePreviewCard } from './TreePreviewCard';

export interface TreeMapProps {
  pins: MapPin[];
  /** Shown under the search bar. `style` makes it float over the map. */
  renderBanner: (style: ViewStyle) => ReactElement;
}

export function TreeMap({ pins, renderBanner }: TreeMapProps): ReactElement {
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MapHandle>(null);
  const devicePosition = useDevicePosition(useIsFocused());
  const { initialCamera, keepCamera } = useMapCentering(mapRef, pins, devicePosition);
  const [selectedTreeId, setSelectedTreeId] = useState<string | null>(null);
  const [choice, setChoice] = useState({ isOpen: false, pins: [] as MapPin[] });
  const [cardHeight, setCardHeight] = useState(0);
  const { data: selectedSummary } = useDiaryQuery(
    ['treePreview', selectedTreeId],
    async (diary) => (selectedTreeId === null ? null : getTreeSummary(diary, selectedTreeId)),
    { placeholderData: keepPreviousData },
  );
  const card = selectedSummary ? (
    <TreePreviewCard summary={selectedSummary} />
  ) : (
    pins.length === 0 && <EmptyMapCard />
  );

  function handlePinsPress(pressedPins: MapPin[]): void {
    void selectionAsync();
    if (pressedPins.length > 1) {
      setChoice({ isOpen: true, pins: pressedPins });
    } else {
      setSelectedTreeId(pressedPins[0]?.id ?? null);
    }
  }

  return (
    <View style={styles.fill} onTouchStart={keepCamera}>
      <MapCanvas
        ref={mapRef}
        initialCamera={initialCamera}
        pins={pins}
        selectedPinId={selectedTreeId}
        devicePosition={devicePosition}
        bottomInset={card ? cardHeight + spacing.lg : 0}
        onPinsPress={handlePinsPress}
        onPress={() => setSelectedTreeId(null)}
      />
      <StatusBarScrim />
      <View
        pointerEvents="box-none"
        style={[styles.overlay, { paddingTop: insets.top + spacing.sm }]}
      >
        <MapTopBar />
        <LargeTextScrollView style={styles.bannerArea} contentContainerStyle={styles.banners}>
          {renderBanner(styles.floating)}
          <DraftBanner style={styles.floating} />
        </LargeTextScrollView>
        <View pointerEvents="none" style={styles.fill} />
        <MapControls
          mapRef={mapRef}
          devicePosition={devicePosition}
          locateZoom={REGION_ZOOM}
          hasZoomButtons={!card}
        />
        <Button
          label={treeMapStrings.addTree}
          icon={Plus}
          onPress={() => router.push('/add')}
          style={[styles.addButton, styles.floating]}
        />
        {card && (
          <LargeTextScrollView style={styles.card}>
            <View onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}>
              {card}
            </View>
          </LargeTextScrollView>
        )}
      </View>
      <TreeChoiceSheet {...choice} onClose={() => setChoice({ ...choice, isOpen: false })} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { flex: 1, gap: spacing.md, padding: spacing.lg },
  bannerArea: { borderRadius: radii.control },
  banners: { gap: spacing.md },
  card: { borderRadius: radii.card, boxShadow: shadows.floating },
  floating: { boxShadow: shadows.floating },
  addButton: { alignSelf: 'flex-end', borderRadius: radii.pill },
});
