import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, Text, Touchable } from '@/shared/components';
import { importStrings } from '@/shared/constants/strings/import';
import { opacities, sizes, spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';

import type { ImportGroup } from '../types';
import { describeGroup, getGroupName, getGroupStatus } from '../utils/describeGroup';
import { GroupPreviews } from './GroupPreviews';

const { review: strings } = importStrings;

export type GroupPanel = 'menu' | 'rename' | 'pin' | 'destination' | 'photos';

interface GroupCardProps {
  group: ImportGroup;
  onOpen: (panel: GroupPanel) => void;
}

export function GroupCard({ group, onOpen }: GroupCardProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const status = getGroupStatus(group);
  const name = getGroupName(group);
  const isUnnamed = status === 'new' && group.name === '';

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <View style={styles.header}>
        <Touchable
          onPress={() => onOpen(status === 'new' ? 'rename' : 'menu')}
          style={[styles.titles, hasLargeText && styles.fullWidthTitles]}
        >
          <Text
            variant="cardTitle"
            color={isUnnamed || group.isLeftOut ? 'textSecondary' : 'text'}
            numberOfLines={2}
          >
            {isUnnamed ? strings.unnamed : name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {describeGroup(group)}
          </Text>
        </Touchable>
        {status === 'needsPin' ? (
          <Chip label={strings.dropPin} tone="accent" icon={MapPin} onPress={() => onOpen('pin')} />
        ) : (
          <Chip
            label={strings.statuses[status]}
            accessibilityLabel={strings.statusLabel(strings.statuses[status], name)}
            trailingIcon={ChevronDown}
            onPress={() => onOpen('menu')}
          />
        )}
      </View>
      <Touchable
        aria-label={strings.openPhotos(group.photos.length, name)}
        onPress={() => onOpen('photos')}
        style={group.isLeftOut && { opacity: opacities.disabled }}
      >
        <GroupPreviews group={group} />
      </Touchable>
      {status === 'needsPin' && (
        <Text variant="caption" color="textSecondary">
          {strings.noPlaceReason}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginTop: spacing.md, padding: 14, paddingTop: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  titles: {
    flexGrow: 1,
    flexBasis: 130,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: 2,
  },
  fullWidthTitles: { flexBasis: '100%' },
});
