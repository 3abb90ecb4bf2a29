export interface Crypto {
  createUuid(): string;
  /** Returns the digest as lowercase hex. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}
