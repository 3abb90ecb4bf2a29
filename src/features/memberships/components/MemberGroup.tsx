import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UserAvatar } from '@/features/session';
import { useDiary } from '@/lib/diary/hooks';
import { Icon, SettingsGroup, Text, Touchable } from '@/shared/components';
import { membershipStrings } from '@/shared/constants/strings/memberships';
import { spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';

import type { Member } from '../services/members';

const strings = membershipStrings.members;

interface MemberRowProps {
  member: Member;
  onPress: ((member: Member) => void) | undefined;
}

function MemberRow({ member, onPress }: MemberRowProps): ReactElement {
  const isUser = member.userId === useDiary().userId;
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {!hasLargeText && <UserAvatar name={member.name} avatarUrl={member.avatarUrl} size={40} />}
      <View style={styles.labels}>
        <Text variant="bodyStrong">{isUser ? strings.you(member.name) : member.name}</Text>
        <Text variant="caption" color="textSecondary">
          {strings.detail(strings.roles[member.role], member.visitCount)}
        </Text>
      </View>
    </>
  );

  if (onPress === undefined || isUser) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress(member)} style={styles.row}>
      {content}
      <Icon icon={ChevronRight} color="textSecondary" size={18} />
    </Touchable>
  );
}

export interface MemberGroupProps {
  members: Member[];
  /** The user's own row is never pressable. */
  onMemberPress?: (member: Member) => void;
}

export function MemberGroup({ members, onMemberPress }: MemberGroupProps): ReactElement {
  return (
    <SettingsGroup title={strings.count(members.length)}>
      {members.map((member) => (
        <MemberRow key={member.userId} member={member} onPress={onMemberPress} />
      ))}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  labels: { flex: 1 },
});
