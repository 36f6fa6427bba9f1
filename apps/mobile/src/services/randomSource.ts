export interface RandomSource {
  generateUuid(): string;
  /** Cryptographically secure. */
  generateBytes(byteCount: number): Uint8Array;
}
