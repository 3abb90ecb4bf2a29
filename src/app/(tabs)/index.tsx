import type { ReactElement } from 'react';

import { AccountBanner } from '@/features/account';
import { TreeMapScreen } from '@/features/tree-map';

export default function TreeMapRoute(): ReactElement {
  return <TreeMapScreen renderBanner={(style) => <AccountBanner style={style} />} />;
}
