import type { ReactElement } from 'react';

import { visitStrings } from '@/shared/constants/strings/visits';

import { OwnVisitBoundary } from '../components/OwnVisitBoundary';
import { VisitForm } from '../components/VisitForm';

export function EditVisitScreen(): ReactElement {
  return (
    <OwnVisitBoundary title={visitStrings.edit.title}>
      {(details) => <VisitForm entry={details} />}
    </OwnVisitBoundary>
  );
}
