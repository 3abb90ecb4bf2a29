import { useEffect, useState } from 'react';

import { usePlatform } from '@/lib/platform/hooks';

export interface FailedUris {
  failedUris: string[];
  addFailedUri: (uri: string) => void;
}

/** Remembers the remote images that did not load, until the connection changes. */
export function useFailedUris(): FailedUris {
  const { network } = usePlatform();
  const [failedUris, setFailedUris] = useState<string[]>([]);
  const hasFailures = failedUris.length > 0;

  useEffect(() => {
    return hasFailures ? network.subscribe(() => setFailedUris([])) : undefined;
  }, [hasFailures, network]);

  return { failedUris, addFailedUri: (uri) => setFailedUris((uris) => [...uris, uri]) };
}
