import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** The ids of the visible sheets, from bottom to top. */
const useSheetIds = create<string[]>(() => []);

/** Keeps a sheet on the stack while `isVisible`, and returns its id. */
export function useSheetStackEntry(isVisible: boolean): string {
  const sheetId = useId();

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    useSheetIds.setState((ids) => [...ids, sheetId], true);
    return () => useSheetIds.setState((ids) => ids.filter((id) => id !== sheetId), true);
  }, [isVisible, sheetId]);

  return sheetId;
}

/** Returns `undefined` if no sheet is visible. */
export function useTopSheetId(): string | undefined {
  return useSheetIds((ids) => ids.at(-1));
}
