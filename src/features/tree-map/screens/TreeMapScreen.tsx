import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDiary, useDiaryQuery } from '@/lib/diary/hooks';
import { QueryBoundary } from '@/shared/components';
import { useTheme } from '@/shared/hooks/useTheme';

import { TreeMap, type TreeMapProps } from '../components/TreeMap';
import { listTreePins } from '../services/treePins';

export type TreeMapScreenProps = Pick<TreeMapProps, 'renderBanner'>;

export function TreeMapScreen({ renderBanner }: TreeMapScreenProps): ReactElement {
  const { colors } = useTheme();
  const { userId } = useDiary();
  const pinsQuery = useDiaryQuery(['treePins'], listTreePins);

  return (
    <View style={[styles.screen, { backgroundColor: colors.mapLand }]}>
      <QueryBoundary query={pinsQuery} skeleton={<View />}>
        {(pins) => <TreeMap key={userId} pins={pins} renderBanner={renderBanner} />}
      </QueryBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
