import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { buildDeletion, buildEdit, buildPhoto, buildVisit } from '../../../test/changes.ts';
import { createJpeg } from '../../../test/jpeg.ts';
import { createSharedTree, createTree, createVisit } from '../../../test/scenarios.ts';
import { createReplica, pull, pushAccepted, uploadPhotoFile } from '../../../test/syncClient.ts';
import { createTestServer, type TestClient } from '../../../test/testServer.ts';

const MAX_BYTES = 50 * 1024 * 1024;

const server = await createTestServer();

/** Pushes a photo whose content is `file`, then uploads `sentFile`. */
async function upload(file: Buffer, sentFile = file) {
  const user = await server.createUser();
  const visit = buildVisit((await createTree(user)).id);
  const photo = buildPhoto(visit.id, file);
  await pushAccepted(user, visit, photo);
  return { user, photo, response: await uploadPhotoFile(user, photo.id, sentFile) };
}

async function download(user: TestClient, photoId: string, variant: string) {
  const response = await user.request('GET', `/photos/${photoId}/${variant}`);
  return Buffer.from(await response.arrayBuffer());
}

/** Overwrites the dimensions in the frame header of a baseline JPEG. */
function setDimensions(jpeg: Buffer, width: number, height: number) {
  const frameOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(height, frameOffset + 5);
  jpeg.writeUInt16BE(width, frameOffset + 7);
  return jpeg;
}

describe('an upload', () => {
  it('keeps the original byte for byte', async () => {
    const file = await createJpeg();
    const { user, photo } = await upload(file);

    expect((await download(user, photo.id, 'original')).equals(file)).toBe(true);
  });

  it.each([
    ['display', 1536, 2048],
    ['thumbnail', 384, 512],
    ['medium', 960, 1280],
  ])('has an upright %s of %i × %i px', async (variant, width, height) => {
    const file = await sharp(await createJpeg(3000, 2250))
      .withMetadata({ orientation: 6 })
      .toBuffer();
    const { user, photo } = await upload(file);

    expect(await sharp(await download(user, photo.id, variant)).metadata()).toMatchObject({
      width,
      height,
    });
  });

  it.each(['display', 'medium', 'thumbnail'])('has a %s without metadata', async (variant) => {
    const { user, photo } = await upload(await createJpeg());

    const { exif, xmp, iptc, format } = await sharp(
      await download(user, photo.id, variant),
    ).metadata();

    expect([format, exif, xmp, iptc]).toEqual(['jpeg', undefined, undefined, undefined]);
  });

  it.each(['b-w', 'cmyk'])('accepts the colour space %s', async (colourspace) => {
    const { response } = await upload(
      await sharp(await createJpeg())
        .toColourspace(colourspace)
        .toBuffer(),
    );

    expect(response.status).toBe(200);
  });

  it("sends the remoteKey to the tree's members", async () => {
    const { tree, owner, keeper } = await createSharedTree(server);
    const file = await createJpeg();
    const visit = buildVisit(tree.id);
    const photo = buildPhoto(visit.id, file);
    await pushAccepted(keeper, visit, photo);
    const replica = await createReplica(owner);

    const { remoteKey } = await (await uploadPhotoFile(keeper, photo.id, file)).json();

    expect((await replica.pull()).get(photo.id)).toMatchObject({ remoteKey });
  });

  it('changes nothing when it is repeated', async () => {
    const file = await createJpeg();
    const { user, photo, response } = await upload(file);
    const { cursor } = await pull(user);

    const repeat = await uploadPhotoFile(user, photo.id, file);

    expect(await repeat.json()).toEqual(await response.json());
    expect((await pull(user, cursor)).changes).toEqual([]);
  });

  it('is refused when its bytes differ from contentHash', async () => {
    const { response } = await upload(await createJpeg(), await createJpeg(10, 10));

    expect(await response.json()).toMatchObject({ code: 'hash_mismatch' });
  });

  it.each([
    ['empty', () => Buffer.alloc(0)],
    ['a PNG', (jpeg: Buffer) => sharp(jpeg).png().toBuffer()],
    ['cut short', (jpeg: Buffer) => jpeg.subarray(0, jpeg.length / 2)],
  ])('is refused when it is %s', async (_description, damage) => {
    const { response } = await upload(await damage(await createJpeg()));

    expect([response.status, await response.json()]).toMatchObject([
      422,
      { code: 'invalid_image' },
    ]);
  });

  it.each([
    [MAX_BYTES, 200],
    [MAX_BYTES + 1, 413],
  ])('of %i bytes gives %i', async (byteCount, expectedStatus) => {
    const { response } = await upload(Buffer.concat([await createJpeg()], byteCount));

    expect(response.status).toBe(expectedStatus);
  });

  it('is accepted at 250 megapixels', async () => {
    const create = { width: 20_000, height: 12_500, channels: 3, background: 'green' } as const;
    const image = sharp({ create, limitInputPixels: false });

    const { response } = await upload(await image.jpeg({ optimiseCoding: false }).toBuffer());

    expect(response.status).toBe(200);
  });

  it('is refused above 250 megapixels', async () => {
    const { response } = await upload(setDimensions(await createJpeg(), 20_000, 12_501));

    expect(await response.json()).toEqual({
      code: 'image_too_large',
      message: 'The image exceeds 250 megapixels.',
    });
  });
});

describe('a download', () => {
  async function createPublicPhoto() {
    const shared = await createSharedTree(server, { privacy: 'public' });
    const created = await createVisit(shared.keeper, shared.tree.id);
    const url = `/photos/${created.photo.id}/display`;
    const response = await server.request('HEAD', url);
    const headers = { 'If-None-Match': response.headers.get('ETag') ?? '' };
    return { ...shared, ...created, url, response, headers };
  }

  it('tells caches to revalidate', async () => {
    const { response } = await createPublicPhoto();

    expect(response.headers.get('Cache-Control')).toBe('private, no-cache');
  });

  it('confirms a cached copy with 304', async () => {
    const { url, headers } = await createPublicPhoto();

    expect((await server.request('GET', url, { headers })).status).toBe(304);
  });

  it('gives the 404 of an unknown id once the tree is private, even with a cached copy', async () => {
    const { owner, tree, url, headers } = await createPublicPhoto();
    await pushAccepted(owner, buildEdit(tree, 'privacy', { privacy: 'private' }));

    const response = await server.request('GET', url, { headers });

    const unknown = await server.request('GET', `/photos/${randomUUID()}/display`);
    expect([response.status, await response.text()]).toEqual([404, await unknown.text()]);
  });

  it.each(['visit', 'photo'] as const)('is not public once the %s is deleted', async (entity) => {
    const created = await createPublicPhoto();
    await pushAccepted(created.keeper, buildDeletion(created[entity]));

    expect((await server.request('GET', created.url)).status).toBe(404);
  });

  it('stays open to its author after the tree is deleted', async () => {
    const { owner, keeper, tree, photo, file } = await createPublicPhoto();
    await pushAccepted(owner, buildDeletion(tree));

    expect((await download(keeper, photo.id, 'original')).equals(file)).toBe(true);
  });

  it('accepts the session cookie of the web pages', async () => {
    const { owner, photo } = await createPublicPhoto();
    const headers = { Cookie: `leafback_session=${owner.token}` };

    expect((await server.request('HEAD', `/photos/${photo.id}/original`, { headers })).status).toBe(
      200,
    );
  });
});
