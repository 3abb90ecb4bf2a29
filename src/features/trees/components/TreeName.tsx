import type { ReactElement } from 'react';

import { DisplayTitle, type DisplayTitleProps, Text } from '@/shared/components';

const MAX_DISPLAY_NAME_LENGTH = 32;

export function isLongTreeName(name: string): boolean {
  return name.length > MAX_DISPLAY_NAME_LENGTH;
}

/** A tree's name as a screen's heading. A long one is set smaller, to leave room for the rest. */
export function TreeName(props: DisplayTitleProps): ReactElement {
  return isLongTreeName(props.children) ? (
    <Text role="heading" variant="title" {...props} />
  ) : (
    <DisplayTitle {...props} />
  );
}
