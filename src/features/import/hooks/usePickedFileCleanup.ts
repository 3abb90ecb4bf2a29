import { useEffect, useState } from 'react';

import { usePlatform } from '@/lib/platform/hooks';

import type { ImportSource } from '../types';

/**
 * Returns a function that takes the sources of the current import. The system picker's copies among
 * them are deleted when the next import starts or the screen closes.
 */
export function usePickedFileCleanup(): (sources: ImportSource[]) => void {
  const { crashReporter, fileSystem } = usePlatform();
  const [sources, setSources] = useState<ImportSource[]>([]);

  useEffect(
    () => () => {
      for (const { id } of sources.filter(({ origin }) => origin === 'picker')) {
        fileSystem.deleteTemporaryFile(id).catch(crashReporter.reportError);
      }
    },
    [crashReporter, fileSystem, sources],
  );

  return setSources;
}
