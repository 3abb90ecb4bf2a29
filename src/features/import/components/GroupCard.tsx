import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, Text, Touchable } from '@/shared/components';
import { importStrings } from '@/shared/constants/strings/import';
import { opacities, radii, sizes, spacing } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';

import type { ImportGroup } from '../types';
import { describeGroup, getGroupName, getGroupStatus } from '../utils/describeGroup';
import { SourceImage } from './SourceImage';

const { review: strings } = importStrings;
const PREVIEW_COUNT = 4;

export type GroupPanel = 'menu' | 'rename' | 'pin' | 'destination' | 'photos';

interface GroupCardProps {
  group: ImportGroup;
  onOpen: (panel: GroupPanel) => void;
}

export function GroupCard({ group, onOpen }: GroupCardProps): ReactElement {
  const { colors } = useTheme();
  const status = getGroupStatus(group);
  const name = getGroupName(group);
  const isUnnamed = status === 'new' && group.name === '';
  const hiddenCount = group.photos.length - PREVIEW_COUNT;

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <View style={styles.header}>
        <Touchable
          onPress={() => onOpen(status === 'new' ? 'rename' : 'menu')}
          style={styles.titles}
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
        style={[styles.previews, group.isLeftOut && { opacity: opacities.disabled }]}
      >
        {group.photos.slice(0, PREVIEW_COUNT).map((photo, index) => (
          <View key={index} style={styles.previewCell}>
            <SourceImage uri={photo.previewUri} style={styles.preview}>
              {index === PREVIEW_COUNT - 1 && hiddenCount > 0 && (
                <View style={[styles.more, { backgroundColor: colors.scrim }]}>
                  <Text variant="captionStrong" color="onPhoto">
                    {strings.morePhotos(hiddenCount)}
                  </Text>
                </View>
              )}
            </SourceImage>
          </View>
        ))}
      </Touchable>
      {status === 'needsPin' && (
        <Text variant="caption" color="textSecondary">
          {strings.noPlaceReason}
        </Text>
      )}
    </Card>
  );
}

const PREVIEW_PADDING = 3;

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
  previews: { flexDirection: 'row', marginHorizontal: -PREVIEW_PADDING },
  previewCell: { width: `${100 / PREVIEW_COUNT}%`, paddingHorizontal: PREVIEW_PADDING },
  preview: { borderRadius: radii.small },
  more: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: radii.pill,
  },
});
