// The records of PKWARE's ZIP specification. fflate's streaming writer lacks ZIP64, which an archive
// over 4 GB needs, and its reader cannot seek.

export const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
export const CENTRAL_HEADER = { signature: 0x02014b50, byteCount: 46 };
export const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
export const ZIP64_END_RECORD = { signature: 0x06064b50, byteCount: 56 };
export const ZIP64_LOCATOR = { signature: 0x07064b50, byteCount: 20 };
export const ZIP64_EXTRA_FIELD_ID = 1;

export const STORED_METHOD = 0;
export const ENCRYPTED_FLAG = 0x1;
export const UTF8_FLAG = 0x800;

/** A field with its highest value means that the true value is in a ZIP64 record. */
export const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffffffff;

export type Field = [byteCount: 2 | 4 | 8, value: number];

/** Encodes unsigned little-endian integers. */
export function encodeFields(...fields: Field[]): number[] {
  return fields.flatMap(([byteCount, value]) =>
    Array.from({ length: byteCount }, (_, index) => Math.floor(value / 256 ** index) % 256),
  );
}

/** Decodes an unsigned little-endian integer. Throws a `RangeError` past the end of `bytes`. */
export function decodeField(bytes: Uint8Array, offset: number, byteCount: Field[0]): number {
  if (offset < 0 || offset + byteCount > bytes.length) {
    throw new RangeError(`Offset ${offset} is outside a record of ${bytes.length} bytes`);
  }
  return bytes.subarray(offset, offset + byteCount).reduceRight((sum, byte) => sum * 256 + byte, 0);
}
