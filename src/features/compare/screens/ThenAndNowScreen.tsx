import type { ReactElement } from 'react';

import { compareStrings } from '@/shared/constants/strings/compare';

import { ThenAndNowEditor } from '../components/ThenAndNowEditor';
import { VisitPairBoundary } from '../components/VisitPairBoundary';

export function ThenAndNowScreen(): ReactElement {
  return (
    <VisitPairBoundary title={compareStrings.thenAndNowTitle}>
      {(selection) => <ThenAndNowEditor {...selection} />}
    </VisitPairBoundary>
  );
}
