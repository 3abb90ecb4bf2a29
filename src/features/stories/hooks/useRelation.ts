import { selectionAsync } from 'expo-haptics';

import { useDiaryMutation, useDiaryQuery } from '@/lib/diary/hooks';
import { showErrorToast } from '@/shared/components';

import {
  getRelationUrl,
  listActiveRelations,
  type Relation,
  setRelation,
} from '../services/relations';

export interface RelationToggle {
  isActive: boolean;
  toggle: () => void;
}

/** `isActiveOnServer` stands in until the local state has been read. */
export function useRelation(relation: Relation, isActiveOnServer: boolean): RelationToggle {
  const mutation = useDiaryMutation(setRelation);
  const { data: activeUrls } = useDiaryQuery(['relations'], async ({ database }) =>
    (await listActiveRelations(database.read)).map(getRelationUrl),
  );
  const isActive = activeUrls?.includes(getRelationUrl(relation)) ?? isActiveOnServer;

  function toggle(): void {
    void selectionAsync();
    mutation.mutate({ ...relation, isActive: !isActive }, { onError: showErrorToast });
  }

  return { isActive, toggle };
}
