import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';

import type { TreeAction } from '@/features/trees';
import { membershipStrings } from '@/shared/constants/strings/memberships';

export const inviteAction: TreeAction = {
  label: membershipStrings.action,
  icon: UserPlus,
  isOwnerOnly: true,
  onPress: ({ tree }) => router.push(`/tree/${tree.id}/invite`),
};
