import type { ReactElement } from 'react';

import { usePlatform } from '@/lib/platform/hooks';
import { Avatar } from '@/shared/components';

export interface UserAvatarProps {
  name: string;
  /** As the API gives it: relative to the API's address. */
  avatarUrl: string | null;
  size?: number;
}

export function UserAvatar({ name, avatarUrl, size }: UserAvatarProps): ReactElement {
  const { apiUrl } = usePlatform();
  return <Avatar name={name} imageUrl={avatarUrl && apiUrl + avatarUrl} size={size} />;
}
