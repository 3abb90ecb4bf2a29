import { crypto } from './crypto';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => globalThis.crypto.subtle.digest(algorithm, bytes),
}));

it('keeps the leading zero of each digest byte', async () => {
  expect(await crypto.computeSha256(new TextEncoder().encode('abc'))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
