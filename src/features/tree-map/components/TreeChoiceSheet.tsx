import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { MapPin } from '@/features/map';
import { PhotoImage } from '@/features/photos';
import { Icon, Sheet, Text, Touchable } from '@/shared/components';
import { treeMapStrings } from '@/shared/constants/strings/treeMap';
import { radii, spacing } from '@/shared/constants/theme';

export interface TreeChoiceSheetProps {
  isOpen: boolean;
  pins: MapPin[];
  onClose: () => void;
}

/** Lists trees that stand too close together for the map to show them apart. */
export function TreeChoiceSheet({ isOpen, pins, onClose }: TreeChoiceSheetProps): ReactElement {
  function openTree(treeId: string): void {
    onClose();
    router.push(`/tree/${treeId}`);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={treeMapStrings.treesHere(pins.length)}>
      {pins.map(({ id, label, thumbnailPath }) => (
        <Touchable
          key={id}
          aria-label={treeMapStrings.openTree(label)}
          onPress={() => openTree(id)}
          style={styles.row}
        >
          <PhotoImage photo={{ thumbnailPath, localPath: null }} style={styles.photo} />
          <Text variant="cardTitle" numberOfLines={2} style={styles.name}>
            {label}
          </Text>
          <Icon icon={ChevronRight} color="textSecondary" />
        </Touchable>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: 56, height: 56, borderRadius: radii.control },
  name: { flex: 1 },
});
