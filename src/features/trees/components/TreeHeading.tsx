import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tree } from '@/lib/db';
import { Icon, Text } from '@/shared/components';
import { treeStrings } from '@/shared/constants/strings/trees';
import { spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';

import { getDefaultPlaceName } from '../utils/placeName';
import { isLongTreeName, TreeName } from './TreeName';

const strings = treeStrings.page;

export interface TreeHeadingProps {
  tree: Pick<Tree, 'name' | 'species' | 'placeName' | 'privacy' | 'lat' | 'lng'>;
}

export function TreeHeading({ tree }: TreeHeadingProps): ReactElement {
  const { name, species, placeName, privacy } = tree;
  const hasLargeText = useHasLargeText();
  const isLongName = isLongTreeName(name);
  const place =
    placeName !== null && placeName === getDefaultPlaceName(tree)
      ? strings.near(placeName)
      : placeName;

  return (
    <View style={styles.heading}>
      <View style={!hasLargeText && styles.titleRow}>
        <TreeName style={!hasLargeText && styles.name}>{name}</TreeName>
        <View style={[styles.privacy, !isLongName && !hasLargeText && styles.privacyBesideDisplay]}>
          <Icon icon={privacy === 'private' ? Lock : Globe} color="textSecondary" size={14} />
          <Text variant="caption" color="textSecondary">
            {strings.privacy[privacy]}
          </Text>
        </View>
      </View>
      {(species !== null || place !== null) && (
        <Text color="textSecondary">
          <Text variant="italic" color="textSecondary">
            {species}
          </Text>
          <Text variant="caption" color="textSecondary">
            {species !== null && place !== null && '\u2002·\u2002'}
            {place}
          </Text>
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  name: { flex: 1 },
  privacy: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: 2 },
  privacyBesideDisplay: { marginTop: 10 },
});
