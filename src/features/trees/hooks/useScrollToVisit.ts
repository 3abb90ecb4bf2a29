import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef, useState } from 'react';

import type { TimelineVisit } from '@/features/visits';
import type { DiaryPages } from '@/lib/diary/useDiaryPages';

export interface ScrollToVisitProps {
  ref: RefObject<FlashListRef<TimelineVisit> | null>;
  onLoad: () => void;
}

/** Loads pages until `visitId` is among them, then scrolls it to `topOffset`, once. */
export function useScrollToVisit(
  { data: entries = [], loadNextPage }: DiaryPages<TimelineVisit>,
  visitId: string | undefined,
  topOffset: number,
): ScrollToVisitProps {
  const listRef = useRef<FlashListRef<TimelineVisit>>(null);
  const shownVisitIdRef = useRef<string>(undefined);
  const [isListLoaded, setIsListLoaded] = useState(false);

  useEffect(() => {
    if (!isListLoaded || visitId === undefined || visitId === shownVisitIdRef.current) {
      return;
    }
    const index = entries.findIndex(({ visit }) => visit.id === visitId);
    if (index === -1) {
      loadNextPage();
      return;
    }
    shownVisitIdRef.current = visitId;
    void listRef.current?.scrollToIndex({ index, viewOffset: -topOffset, animated: false });
  }, [entries, isListLoaded, loadNextPage, topOffset, visitId]);

  return { ref: listRef, onLoad: () => setIsListLoaded(true) };
}
