import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { deviceStore, tapNotification } from '../../device/deviceStore';
import { readFile } from '../../device/fileStorage';

/** A download does not pass through the service worker, so it needs an object URL. */
async function downloadFile(uri: string, fileName: string): Promise<void> {
  const href = URL.createObjectURL(await readFile(uri));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export function NotificationList(): ReactElement {
  const notifications = useStore(deviceStore, (state) => state.notifications);

  return (
    <section>
      <h2>Scheduled notifications ({notifications.length})</h2>
      <ul>
        {notifications.map(({ id, title, body, fireAt }) => (
          <li key={id}>
            <div>
              {title}
              <p>{body}</p>
              <p>{format(fireAt, 'd MMM yyyy, HH:mm')}</p>
            </div>
            <button onClick={() => tapNotification(id)}>Fire and tap</button>
          </li>
        ))}
      </ul>
    </section>
  );
}

export function SharedItemList(): ReactElement {
  const { sharedFiles, sharedLinks, libraryItems } = useStore(deviceStore);
  const files = [...sharedFiles, ...libraryItems.filter((item) => item.isSavedByApp)];

  return (
    <section>
      <h2>Shared and exported ({files.length + sharedLinks.length})</h2>
      <ul>
        {[...new Set(sharedLinks)].map((url) => (
          <li key={url}>
            <a href={url} target="_blank" rel="noreferrer">
              {url}
            </a>
          </li>
        ))}
        {files.map(({ uri, fileName }) => (
          <li key={uri}>
            {fileName}
            <button onClick={() => downloadFile(uri, fileName)}>Download</button>
          </li>
        ))}
      </ul>
    </section>
  );
}
