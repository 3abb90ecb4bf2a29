import { selectionAsync } from 'expo-haptics';
import { type ReactElement, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip } from '@/shared/components';
import { compareStrings as strings } from '@/shared/constants/strings/compare';
import { spacing } from '@/shared/constants/theme';

import {
  type ComparableVisit,
  findPairSide,
  PAIR_SIDES,
  type PairIds,
  type PairSide,
  type VisitPair,
} from '../utils/visitPair';
import { useThumbnailWidth, VisitThumbnail } from './VisitThumbnail';

export interface VisitPairPickerProps {
  /** Oldest first. */
  covers: ComparableVisit[];
  pair: VisitPair<ComparableVisit>;
  onPairChange: (ids: PairIds) => void;
}

/** A strip of all visits. A tap replaces the visit on the side that the chips select. */
export function VisitPairPicker({
  covers,
  pair,
  onPairChange,
}: VisitPairPickerProps): ReactElement {
  const listRef = useRef<FlatList<ComparableVisit>>(null);
  const isReducedMotion = useReducedMotion();
  const thumbnailWidth = useThumbnailWidth();
  // The active side follows its visit, which changes sides when it passes the other one.
  const [activeVisitId, setActiveVisitId] = useState(pair.then.visit.id);
  const activeSide = findPairSide(pair, activeVisitId) ?? 'then';

  function activateSide(side: PairSide): void {
    setActiveVisitId(pair[side].visit.id);
    listRef.current?.scrollToItem({
      item: pair[side],
      viewPosition: 0.5,
      animated: !isReducedMotion,
    });
  }

  function selectVisit(visitId: string): void {
    void selectionAsync();
    setActiveVisitId(visitId);
    if (findPairSide(pair, visitId) === undefined) {
      onPairChange({ then: pair.then.visit.id, now: pair.now.visit.id, [activeSide]: visitId });
    }
  }

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={strings.sidePicker}>
        {PAIR_SIDES.map((side) => (
          <Chip
            key={side}
            role="radio"
            label={strings.sides[side]}
            isSelected={side === activeSide}
            onPress={() => activateSide(side)}
          />
        ))}
      </View>
      <FlatList
        ref={listRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        data={covers}
        keyExtractor={({ visit }) => visit.id}
        getItemLayout={(_, index) => ({
          index,
          length: thumbnailWidth,
          offset: index * thumbnailWidth,
        })}
        windowSize={5}
        contentContainerStyle={styles.strip}
        renderItem={({ item }) => (
          <VisitThumbnail
            visitCover={item}
            side={findPairSide(pair, item.visit.id)}
            onPress={() => selectVisit(item.visit.id)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.screen,
  },
  strip: { paddingRight: spacing.lg },
});
