import type { ReactElement } from 'react';

/** The work that runs while a diary is open. It restarts when the account changes. */
export function DiaryTasks(): ReactElement {
  return <></>;
}
