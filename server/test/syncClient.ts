import type { SyncRecord } from '../src/modules/sync/recordSchemas.ts';
import {
  pullResponseSchema,
  pushResponseSchema,
  type PullResponse,
  type PushResponse,
  type PushStatus,
  type RemovalReason,
} from '../src/modules/sync/schemas.ts';
import type { TestClient } from './client.ts';

async function readSuccess(response: Response): Promise<unknown> {
  if (!response.ok)
    throw new Error(`Expected 2xx, got ${response.status}: ${await response.text()}`);
  return response.json();
}

export async function push(user: TestClient, changes: unknown[]): Promise<PushResponse> {
  const response = await user.request('POST', '/sync/push', { json: { changes } });
  return pushResponseSchema.parse(await readSuccess(response));
}

export async function pushChange(
  user: TestClient,
  change: unknown,
): Promise<PushStatus | undefined> {
  return (await push(user, [change])).results[0]?.status;
}

/** Pushes `changes`, and throws unless every row is accepted. */
export async function pushAccepted(user: TestClient, ...changes: unknown[]): Promise<void> {
  const rejected = (await push(user, changes)).results.find(({ status }) => status !== 'ok');
  if (rejected) throw new Error(`Expected status ok, got ${JSON.stringify(rejected)}`);
}

export async function pull(user: TestClient, cursor?: string): Promise<PullResponse> {
  const response = await user.request('GET', cursor ? `/sync/pull?since=${cursor}` : '/sync/pull');
  return pullResponseSchema.parse(await readSuccess(response));
}

export function uploadPhotoFile(
  user: TestClient,
  photoId: string,
  file: Uint8Array,
): Promise<Response> {
  return user.request('POST', `/photos?photoId=${photoId}`, {
    body: file as Uint8Array<ArrayBuffer>,
    headers: { 'Content-Type': 'image/jpeg' },
  });
}

/** What a device holds after its pulls: for each id, the last record or the reason of its removal. */
export class Replica {
  readonly entries = new Map<string, SyncRecord | RemovalReason>();
  cursor: string | undefined;
  readonly #user: TestClient;

  constructor(user: TestClient) {
    this.#user = user;
  }

  /** Pulls every page after the cursor. */
  async pull(): Promise<this> {
    let page: PullResponse;
    do {
      page = await pull(this.#user, this.cursor);
      for (const record of page.changes) this.entries.set(record.id, record);
      for (const { id, reason } of page.removals) this.entries.set(id, reason);
      this.cursor = page.cursor;
    } while (page.hasMore);
    return this;
  }

  get(id: string): SyncRecord | RemovalReason | undefined {
    return this.entries.get(id);
  }
}

/** Returns a replica of `user` that is up to date. */
export function createReplica(user: TestClient): Promise<Replica> {
  return new Replica(user).pull();
}

export async function pullRecord(
  user: TestClient,
  id: string,
): Promise<SyncRecord | RemovalReason | undefined> {
  return (await createReplica(user)).get(id);
}
