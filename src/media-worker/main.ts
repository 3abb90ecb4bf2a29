import { alignJpegs } from './alignment/alignJpegs';
import {
  MediaError,
  type WorkerInput,
  type WorkerMessage,
  type WorkerMethod,
  type WorkerMethods,
  type WorkerRequest,
} from './protocol';
import { startVideoSession, type VideoSession } from './timelapse/videoSession';

/** The host supplies it before this script runs. */
declare const ReactNativeWebView: { postMessage(message: string): void };

let videoSession: VideoSession | null = null;

function postMessage(message: WorkerMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

function getVideoSession(): VideoSession {
  if (videoSession === null) {
    throw new MediaError('terminated', 'No video has been started in this worker');
  }
  return videoSession;
}

const methods: {
  [Method in WorkerMethod]: (input: WorkerInput<Method>) => ReturnType<WorkerMethods[Method]>;
} = {
  align: alignJpegs,
  async startVideo(settings) {
    videoSession = await startVideoSession(settings, (chunk) =>
      postMessage({ type: 'videoChunk', ...chunk }),
    );
    return null;
  },
  async addVideoPhoto(photo) {
    await getVideoSession().addPhoto(photo);
    return null;
  },
  async finishVideo() {
    await getVideoSession().finish();
    videoSession = null;
    return null;
  },
};

async function handleRequest<Method extends WorkerMethod>({
  id,
  method,
  input,
}: WorkerRequest<Method>): Promise<void> {
  try {
    postMessage({ type: 'result', id, result: await methods[method](input) });
  } catch (error) {
    const code = error instanceof MediaError ? error.code : 'failed';
    postMessage({ type: 'error', id, code, message: String(error) });
  }
}

// iOS dispatches messages on `window` and Android on `document`. Capturing receives both, once.
window.addEventListener('message', ({ data }) => void handleRequest(JSON.parse(data)), {
  capture: true,
});
postMessage({ type: 'ready' });
