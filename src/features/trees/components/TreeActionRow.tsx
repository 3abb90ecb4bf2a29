import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDiary } from '@/lib/diary/hooks';
import { Button, Icon, Sheet, Text, Touchable } from '@/shared/components';
import { treeStrings } from '@/shared/constants/strings/trees';
import { radii, spacing } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';

import type { TreeSummary } from '../services/treeSummaries';
import { canEditTree } from '../utils/treePermissions';
import type { TreeAction } from './treePageSlots';

const strings = treeStrings.page;
const DISC_SIZE = 48;
/** Five actions fit a 320 pt screen. Larger text wraps them onto further rows. */
const MIN_ACTION_WIDTH = 60;

export interface TreeActionRowProps {
  summary: TreeSummary;
  actions: TreeAction[];
}

export function TreeActionRow({ summary, actions }: TreeActionRowProps): ReactElement | null {
  const { colors } = useTheme();
  const { userId } = useDiary();
  const { fontScale } = useWindowDimensions();
  const [unmetNeed, setUnmetNeed] = useState({ label: '', minVisitCount: 0 });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { tree, visitCount } = summary;
  const missingVisitCount = unmetNeed.minVisitCount - visitCount;
  // A sync or an import can add the missing visits while the sheet is open.
  if (isSheetOpen && missingVisitCount <= 0) {
    setIsSheetOpen(false);
  }
  const allowedActions = actions.filter(
    (action) => !action.isOwnerOnly || canEditTree(userId, tree),
  );
  if (allowedActions.length === 0) {
    return null;
  }

  function runAction({ label, minVisitCount = 0, onPress }: TreeAction): void {
    if (visitCount >= minVisitCount) {
      onPress(summary);
      return;
    }
    setUnmetNeed({ label, minVisitCount });
    setIsSheetOpen(true);
  }

  function addVisit(source: 'camera' | 'import'): void {
    setIsSheetOpen(false);
    router.push(source === 'camera' ? `/tree/${tree.id}/revisit` : `/import?treeId=${tree.id}`);
  }

  return (
    <View style={styles.row}>
      {allowedActions.map((action) => (
        <Touchable
          key={action.label}
          aria-label={action.label}
          onPress={() => runAction(action)}
          style={[styles.action, { flexBasis: MIN_ACTION_WIDTH * fontScale }]}
        >
          <View style={[styles.disc, { backgroundColor: colors.surfaceMuted }]}>
            <Icon icon={action.icon} />
          </View>
          <Text variant="small" align="center" style={styles.label}>
            {action.label}
          </Text>
        </Touchable>
      ))}
      <Sheet
        title={strings.needsVisitsTitle(unmetNeed.label, unmetNeed.minVisitCount)}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <Text color="textSecondary">
          {strings.needsVisitsMessage(Math.max(1, missingVisitCount))}
        </Text>
        <Button label={strings.takePhoto} icon={Camera} onPress={() => addVisit('camera')} />
        <Button label={strings.import} variant="secondary" onPress={() => addVisit('import')} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginHorizontal: -10 },
  action: { flexGrow: 1, alignItems: 'center', gap: 6 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  label: { fontWeight: '600' },
});
