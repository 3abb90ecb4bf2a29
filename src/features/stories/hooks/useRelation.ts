import { useQueryClient } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';

import { getDiaryQueryKey, useDiary, useDiaryMutation, useDiaryQuery } from '@/lib/diary/hooks';
import { showErrorToast } from '@/shared/components';

import {
  getRelationUrl,
  listActiveRelations,
  type Relation,
  setRelation,
} from '../services/relations';

const QUERY_KEY = ['relations'];

export interface RelationToggle {
  isActive: boolean;
  toggleRelation: () => void;
}

/** `isActiveOnServer` stands in until the local state has been read. */
export function useRelation(relation: Relation, isActiveOnServer: boolean): RelationToggle {
  const queryClient = useQueryClient();
  const queryKey = getDiaryQueryKey(useDiary(), QUERY_KEY);
  const mutation = useDiaryMutation(setRelation);
  const { data: activeUrls } = useDiaryQuery(QUERY_KEY, async ({ database }) =>
    (await listActiveRelations(database.read)).map(getRelationUrl),
  );
  const url = getRelationUrl(relation);
  const isActive = activeUrls?.includes(url) ?? isActiveOnServer;

  function handleError(error: Error): void {
    showErrorToast(error);
    void queryClient.invalidateQueries({ queryKey });
  }

  /** The button changes before the write, which may have to wait for a sync transaction. */
  function toggleRelation(): void {
    void selectionAsync();
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<string[]>(queryKey, (urls = []) =>
      isActive ? urls.filter((activeUrl) => activeUrl !== url) : [...urls, url],
    );
    mutation.mutate({ ...relation, isActive: !isActive }, { onError: handleError });
  }

  return { isActive, toggleRelation };
}
