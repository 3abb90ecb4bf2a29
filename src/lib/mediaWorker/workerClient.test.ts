import { createWorkerClient } from './workerClient';
import { createWorkerPhotoAligner } from './workerPhotoAligner';
import { createWorkerVideoEncoder } from './workerVideoEncoder';

const JPEG = new Uint8Array([1, 2, 3]);
const SIZE = { width: 384, height: 512 };

/** Hosts each connection of a new client, and passes its requests to `handleRequest`. */
function createHostedClient(handleRequest) {
  const client = createWorkerClient();
  client.store.subscribe(({ connection }, previous) => {
    if (connection === null || connection === previous.connection) {
      return;
    }
    const send = (message) => connection.receive(JSON.stringify(message));
    connection.connect(async (text) => {
      const request = await JSON.parse(text);
      const reply = (result = null) => send({ type: 'result', id: request.id, result });
      handleRequest(request, { connection, send, reply });
    });
    send({ type: 'ready' });
  });
  return client;
}

function buildJob(overrides = {}) {
  return {
    settings: {},
    photoCount: 5,
    loadPhoto: async (index) => ({ jpeg: JPEG, caption: `${index}` }),
    output: { append: jest.fn(), overwrite: jest.fn() },
    onProgress: jest.fn(),
    signal: new AbortController().signal,
    ...overrides,
  };
}

function encodeWith(handleRequest, job = buildJob()) {
  return createWorkerVideoEncoder(createHostedClient(handleRequest)).encode(job);
}

afterEach(() => jest.useRealTimers());

it('starts no worker before the first request', () => {
  expect(createWorkerClient().store.getState().connection).toBeNull();
});

it('repeats an alignment in a new worker if the system ends the first', async () => {
  const client = createHostedClient((_, { connection, reply }) =>
    connection.id === 0 ? connection.terminate('killed') : reply({ confidence: 9 }),
  );

  const match = await createWorkerPhotoAligner(client).align(JPEG, JPEG, SIZE);

  expect(match).toEqual({ confidence: 9 });
});

it('rejects a request if the worker never starts', async () => {
  jest.useFakeTimers();
  const request = createWorkerClient().getConnection().call('finishVideo', null);

  jest.advanceTimersByTime(60_000);

  await expect(request).rejects.toMatchObject({ code: 'terminated' });
});

it('sends the photos in order, with at most three in the worker', async () => {
  const captions = [];
  let inFlightCount = 0;
  let maxInFlightCount = 0;

  await encodeWith(({ method, input }, { reply }) => {
    captions.push(method === 'addVideoPhoto' ? input.caption : method);
    maxInFlightCount = Math.max(maxInFlightCount, ++inFlightCount);
    setImmediate(() => {
      inFlightCount -= 1;
      reply();
    });
  });

  expect(captions).toEqual(['startVideo', '0', '1', '2', '3', '4', 'finishVideo']);
  expect(maxInFlightCount).toBe(3);
});

it('appends chunks and patches the header', async () => {
  const job = buildJob();

  await encodeWith(({ method }, { send, reply }) => {
    for (const position of method === 'finishVideo' ? [0, 3, 1, 6] : []) {
      send({ type: 'videoChunk', position, bytesBase64: 'AQID' });
    }
    reply();
  }, job);

  expect(job.output.append).toHaveBeenCalledTimes(3);
  expect(job.output.overwrite.mock.calls).toEqual([[1, JPEG]]);
});

it('reports a failed write and not the termination that follows', async () => {
  const job = buildJob({ output: { append: () => Promise.reject(new Error('ENOSPC')) } });

  const encoding = encodeWith(
    (_, { send }) => send({ type: 'videoChunk', position: 0, bytesBase64: 'AQID' }),
    job,
  );

  await expect(encoding).rejects.toThrow('ENOSPC');
});

it('gives the index of a photo that the worker cannot decode', async () => {
  const encoding = encodeWith(({ id, input }, { send, reply }) =>
    input?.caption === '3' ? send({ type: 'error', id, code: 'undecodable' }) : reply(),
  );

  await expect(encoding).rejects.toMatchObject({ code: 'undecodable', photoIndex: 3 });
});

it('ends the worker when the job is aborted', async () => {
  const controller = new AbortController();
  const client = createHostedClient(() => controller.abort());

  const encoding = createWorkerVideoEncoder(client).encode(buildJob({ signal: controller.signal }));

  await expect(encoding).rejects.toMatchObject({ code: 'terminated' });
  expect(client.store.getState().connection).toBeNull();
});
