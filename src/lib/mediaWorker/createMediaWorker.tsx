import type { ComponentType, ReactElement } from 'react';
import { useStore } from 'zustand';

import type { HiddenPageProps, Platform } from '@/lib/platform';

import { createWorkerClient } from './workerClient';
import { createWorkerPhotoAligner } from './workerPhotoAligner';
import { createWorkerVideoEncoder } from './workerVideoEncoder';

function loadPageHtml(): string {
  // A require call, unlike an import, keeps the file out of the app's startup.
  return (require('./page.generated.json') as { html: string }).html;
}

/** Returns the platform members that run in the media worker, which `HiddenPage` hosts. */
export function createMediaWorker(
  HiddenPage: ComponentType<HiddenPageProps>,
): Pick<Platform, 'MediaWorkerHost' | 'photoAligner' | 'videoEncoder'> {
  const client = createWorkerClient();

  function MediaWorkerHost(): ReactElement | null {
    const { connection } = useStore(client.store);
    if (connection === null) {
      return null;
    }
    return (
      <HiddenPage
        key={connection.id}
        html={loadPageHtml()}
        onConnect={connection.connect}
        onMessage={connection.receive}
        onTerminate={() => connection.terminate('its process ended')}
      />
    );
  }

  return {
    MediaWorkerHost,
    photoAligner: createWorkerPhotoAligner(client),
    videoEncoder: createWorkerVideoEncoder(client),
  };
}
