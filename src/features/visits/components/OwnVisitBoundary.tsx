import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { useDiary } from '@/lib/diary/hooks';
import { QueryBoundary, Screen, ScreenHeader, StateView } from '@/shared/components';
import { visitStrings } from '@/shared/constants/strings/visits';
import { useGoBack } from '@/shared/hooks/useGoBack';

import { useVisitDetails } from '../hooks/useVisitDetails';
import type { VisitDetails } from '../services/timeline';
import { canEditVisit } from '../utils/visitPermissions';
import { MissingVisitView } from './MissingVisitView';

export interface OwnVisitBoundaryProps {
  title: string;
  children: (details: VisitDetails) => ReactNode;
}

/** Renders a screen for the route's visit if the user is its author, and else says why not. */
export function OwnVisitBoundary({ title, children }: OwnVisitBoundaryProps): ReactNode {
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  const { userId } = useDiary();
  const goBack = useGoBack('/trees');
  const query = useVisitDetails(visitId);
  if (query.data && canEditVisit(userId, query.data.visit)) {
    return children(query.data);
  }
  return (
    <Screen layout="fixed" header={<ScreenHeader title={title} leading="close" />}>
      <QueryBoundary query={query}>
        {(details) =>
          details === null ? (
            <MissingVisitView />
          ) : (
            <StateView
              icon={Lock}
              title={visitStrings.edit.notAuthorTitle}
              message={visitStrings.edit.notAuthorMessage}
              action={{ label: visitStrings.goBack, onPress: goBack }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
