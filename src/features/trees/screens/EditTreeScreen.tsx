import type { ReactElement } from 'react';

import { treeFormStrings } from '@/shared/constants/strings/treeForm';

import { EditTreeForm } from '../components/EditTreeForm';
import { OwnTreeBoundary } from '../components/OwnTreeBoundary';

export function EditTreeScreen(): ReactElement {
  return (
    <OwnTreeBoundary title={treeFormStrings.editTitle}>
      {({ tree }) => <EditTreeForm tree={tree} />}
    </OwnTreeBoundary>
  );
}
