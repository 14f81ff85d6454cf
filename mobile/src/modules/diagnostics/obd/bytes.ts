/** Returns null unless `hex` is a whole number of upper-case hexadecimal bytes. */
export function parseHex(hex: string): number[] | null {
  if (hex.length % 2 !== 0 || !/^[0-9A-F]+$/.test(hex)) return null;
  return Array.from(hex.match(/../g) ?? [], (pair) => parseInt(pair, 16));
}

export function formatHexByte(byte: number): string {
  return byte.toString(16).toUpperCase().padStart(2, '0');
}

/** Reads `bytes` as one big-endian unsigned integer. */
export function readUnsigned(bytes: number[]): number {
  return bytes.reduce((total, byte) => total * 256 + byte, 0);
}

/** `bitIndex` 0 is the least significant bit. */
export function isBitSet(value: number, bitIndex: number): boolean {
  return ((value >>> bitIndex) & 1) === 1;
}
