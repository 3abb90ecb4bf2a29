import { SERVICE_WORKER_PATH } from '../constants';

/** Resolves once file URIs load in this window. */
export async function startFileServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register(SERVICE_WORKER_PATH);
  const { active } = await serviceWorker.ready;
  // After the first visit and after a hard reload, the worker has to claim the window.
  if (serviceWorker.controller === null) {
    await new Promise((resolve) => {
      serviceWorker.addEventListener('controllerchange', resolve, { once: true });
      active?.postMessage('claim');
    });
  }
}
