import type { DeletionGroup } from '../groupSchemas.ts';

interface Group {
  updatedAt: string;
}

/**
 * Returns the groups of `incoming` that are strictly newer. The others need no write permission and
 * change nothing, so a retry succeeds even after the sender's role has changed.
 */
export function selectNewerGroups<Groups extends Record<string, Group>>(
  current: Groups,
  incoming: Partial<Groups>,
): Partial<Groups> {
  const newerGroups: Partial<Groups> = {};
  for (const name in current) {
    const [currentGroup, incomingGroup] = [current[name], incoming[name]];
    if (currentGroup && incomingGroup && incomingGroup.updatedAt > currentGroup.updatedAt) {
      newerGroups[name] = incoming[name];
    }
  }
  return newerGroups;
}

export function isEmpty(groups: object): boolean {
  return Object.keys(groups).length === 0;
}

/** Returns the timestamp of a server-made edit: that of its cause, but after that of `replaced`. */
export function getOverridingTimestamp(replaced: Group, cause: Group): string {
  return new Date(
    Math.max(Date.parse(replaced.updatedAt) + 1, Date.parse(cause.updatedAt)),
  ).toISOString();
}

/** The purge delay counts from the server's clock, and a repeated deletion does not restart it. */
export function getDeletionReceivedAt(
  deletion: DeletionGroup,
  previousReceivedAt: string | null,
  serverTime: string,
): string | null {
  return deletion.deletedAt === null ? null : (previousReceivedAt ?? serverTime);
}
