import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UserAvatar } from '@/features/session';
import type { Tree } from '@/lib/db';
import { useDiary } from '@/lib/diary/hooks';
import { Icon, SettingsGroup, Text, Touchable } from '@/shared/components';
import { radii, sizes, spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { useTheme } from '@/shared/hooks/useTheme';

import { useMembers } from '../hooks/useMembers';
import { describeKeepers } from '../utils/describeKeepers';
import { OptOutRow } from './OptOutRow';

const MAX_AVATAR_COUNT = 3;
const AVATAR_OVERLAP = 8;

export interface TreeKeepersProps {
  tree: Tree;
}

/** The Tree Page's row of members. Absent while the tree has no keepers. */
export function TreeKeepers({ tree }: TreeKeepersProps): ReactElement | null {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { userId } = useDiary();
  const { data: members = [] } = useMembers(tree.id);
  const ownMember = members.find((member) => member.userId === userId);
  const otherMembers = members.filter((member) => member !== ownMember);
  const label = describeKeepers(otherMembers.map((member) => member.name));

  if (label === null) {
    return null;
  }
  return (
    <SettingsGroup>
      <Touchable onPress={() => router.push(`/tree/${tree.id}/invite`)} style={styles.row}>
        {!hasLargeText && (
          <View style={styles.avatars}>
            {members.slice(0, MAX_AVATAR_COUNT).map((member) => (
              <View key={member.userId} style={[styles.avatar, { borderColor: colors.surface }]}>
                <UserAvatar name={member.name} avatarUrl={member.avatarUrl} size={28} />
              </View>
            ))}
          </View>
        )}
        <Text style={styles.label}>{label}</Text>
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      </Touchable>
      {ownMember?.role === 'keeper' && tree.privacy === 'public' && (
        <OptOutRow tree={tree} member={ownMember} />
      )}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  avatars: { flexDirection: 'row', paddingLeft: AVATAR_OVERLAP / 2 },
  avatar: { marginLeft: -AVATAR_OVERLAP, borderWidth: 2, borderRadius: radii.pill },
  label: { flex: 1 },
});
