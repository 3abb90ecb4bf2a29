import { randomUUID } from 'node:crypto';

import { File, Paths, UploadType } from 'expo-file-system';

import { fileTransfer } from './fileTransfer';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/fakeExpoFileSystem'));

const downloadFileAsync = jest.mocked(File.downloadFileAsync);
let destination: File;

beforeEach(() => {
  destination = new File(Paths.document, randomUUID(), 'a.jpg');
});

function downloadPhoto() {
  return fileTransfer.download({ url: '/photos/a', headers: {}, fileUri: destination.uri });
}

it('moves a complete download into a new directory', async () => {
  downloadFileAsync.mockImplementation(async (_, file) => {
    file.write(Uint8Array.of(1, 2, 3));
    return file;
  });

  expect(await downloadPhoto()).toEqual({ status: 200 });
  expect(destination.size).toBe(3);
});

it.each([
  ['iOS', 'Unable to download a file: response has status 404'],
  ['Android', 'Unable to download a file: response has status: 404'],
])('reads the status from the error that %s throws', async (_, message) => {
  downloadFileAsync.mockRejectedValue(new Error(message));

  expect(await downloadPhoto()).toEqual({ status: 404 });
});

it('leaves no file when the connection drops', async () => {
  downloadFileAsync.mockImplementation(async (_, file) => {
    file.write(Uint8Array.of(1));
    throw new Error('unexpected end of stream');
  });

  await expect(downloadPhoto()).rejects.toThrow('unexpected end of stream');
  expect(destination.exists).toBe(false);
  expect(downloadFileAsync.mock.lastCall[1].exists).toBe(false);
});

it('uploads the file as the raw body, in a session that fails when offline', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 200, body: '' });
  const headers = { Authorization: 'Bearer token' };

  await fileTransfer.upload({ url: '/photos', headers, fileUri: destination.uri });

  expect(upload).toHaveBeenLastCalledWith('/photos', {
    httpMethod: 'POST',
    uploadType: UploadType.BINARY_CONTENT,
    sessionType: 'foreground',
    headers,
  });
});

it('returns a refused upload as a response', async () => {
  const response = { status: 413, body: '{"code":"too_large"}' };
  jest.spyOn(File.prototype, 'upload').mockResolvedValue({ ...response, headers: {} });

  expect(
    await fileTransfer.upload({ url: '/photos', headers: {}, fileUri: destination.uri }),
  ).toEqual(response);
});
