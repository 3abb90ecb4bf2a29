/** Returns a URL relative to the server's address. */
export function formatAvatarUrl(avatarId: string | null): string | null {
  return avatarId === null ? null : `/avatars/${avatarId}`;
}

export function formatAvatarKey(avatarId: string): string {
  return `avatars/${avatarId}.jpg`;
}
