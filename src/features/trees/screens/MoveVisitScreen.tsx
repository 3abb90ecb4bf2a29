import type { ReactElement } from 'react';

import { OwnVisitBoundary } from '@/features/visits';
import { Screen, ScreenHeader } from '@/shared/components';
import { visitStrings } from '@/shared/constants/strings/visits';

import { MoveVisitList } from '../components/MoveVisitList';

export function MoveVisitScreen(): ReactElement {
  const { title } = visitStrings.move;
  return (
    <OwnVisitBoundary title={title}>
      {({ visit }) => (
        <Screen layout="fixed" header={<ScreenHeader title={title} leading="close" />}>
          <MoveVisitList visit={visit} />
        </Screen>
      )}
    </OwnVisitBoundary>
  );
}
