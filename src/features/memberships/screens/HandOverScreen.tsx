import type { ReactElement } from 'react';

import { HandOverView } from '../components/HandOverView';
import { MembersBoundary } from '../components/MembersBoundary';

export function HandOverScreen(): ReactElement {
  return <MembersBoundary>{(content) => <HandOverView {...content} />}</MembersBoundary>;
}
