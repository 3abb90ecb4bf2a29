import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  MediaError,
  type VideoChunk,
  type WorkerInput,
  type WorkerMessage,
  type WorkerMethod,
  type WorkerResult,
} from '@/media-worker/protocol';

/** The timeout counts ticks, which stop while the app is suspended, and not elapsed time. */
const WATCHDOG_TICK_MS = 1_000;
const MAX_SILENT_TICKS = 60;

interface PendingRequest {
  resolve: (result: unknown) => void;
  reject: (error: Error) => void;
}

/** One run of the worker page, from its first request until it is terminated. */
export interface WorkerConnection {
  id: number;
  /** Rejects with a `MediaError`, also if the worker is terminated or stops responding. */
  call<Method extends WorkerMethod>(
    method: Method,
    input: WorkerInput<Method>,
  ): Promise<WorkerResult<Method>>;
  setVideoChunkListener(listener: (chunk: VideoChunk) => void): void;
  connect(postMessage: (message: string) => void): void;
  receive(message: string): void;
  terminate(reason: string): void;
}

export interface WorkerClient {
  /** The host renders the page while there is a connection. */
  store: StoreApi<{ connection: WorkerConnection | null }>;
  /** Returns the running connection, or starts a new worker. */
  getConnection(): WorkerConnection;
}

function createConnection(id: number, onTerminate: () => void): WorkerConnection {
  const pendingRequests = new Map<number, PendingRequest>();
  const outbox: string[] = [];
  let postMessage: ((message: string) => void) | undefined;
  let onVideoChunk: ((chunk: VideoChunk) => void) | undefined;
  let watchdog: ReturnType<typeof setInterval> | undefined;
  let terminationError: MediaError | undefined;
  let isReady = false;
  let nextRequestId = 0;

  function flushOutbox(): void {
    if (isReady && postMessage !== undefined) {
      outbox.splice(0).forEach((message) => postMessage?.(message));
    }
  }

  function restartWatchdog(): void {
    clearInterval(watchdog);
    if (pendingRequests.size === 0) {
      return;
    }
    let tickCount = 0;
    watchdog = setInterval(() => {
      tickCount += 1;
      if (tickCount >= MAX_SILENT_TICKS) {
        terminate(`no message for ${MAX_SILENT_TICKS * WATCHDOG_TICK_MS} ms`);
      }
    }, WATCHDOG_TICK_MS);
  }

  function terminate(reason: string): void {
    if (terminationError !== undefined) {
      return;
    }
    const error = new MediaError('terminated', `The media worker was terminated: ${reason}`);
    terminationError = error;
    pendingRequests.forEach(({ reject }) => reject(error));
    pendingRequests.clear();
    clearInterval(watchdog);
    onTerminate();
  }

  function handleMessage(message: WorkerMessage): void {
    switch (message.type) {
      case 'ready':
        isReady = true;
        flushOutbox();
        return;
      case 'videoChunk':
        onVideoChunk?.(message);
        return;
      case 'result':
        pendingRequests.get(message.id)?.resolve(message.result);
        break;
      case 'error':
        pendingRequests.get(message.id)?.reject(new MediaError(message.code, message.message));
    }
    pendingRequests.delete(message.id);
  }

  return {
    id,
    terminate,
    call: (method, input) =>
      new Promise((resolve, reject) => {
        if (terminationError !== undefined) {
          throw terminationError;
        }
        const requestId = nextRequestId++;
        pendingRequests.set(requestId, { resolve: resolve as PendingRequest['resolve'], reject });
        outbox.push(JSON.stringify({ id: requestId, method, input }));
        restartWatchdog();
        flushOutbox();
      }),
    setVideoChunkListener(listener) {
      onVideoChunk = listener;
    },
    connect(postToPage) {
      postMessage = postToPage;
      flushOutbox();
    },
    receive(message) {
      if (terminationError === undefined) {
        handleMessage(JSON.parse(message));
        restartWatchdog();
      }
    },
  };
}

export function createWorkerClient(): WorkerClient {
  const store = createStore<{ connection: WorkerConnection | null }>(() => ({ connection: null }));
  let nextConnectionId = 0;

  function getConnection(): WorkerConnection {
    const connection =
      store.getState().connection ??
      createConnection(nextConnectionId++, () => store.setState({ connection: null }));
    store.setState({ connection });
    return connection;
  }

  return { store, getConnection };
}
