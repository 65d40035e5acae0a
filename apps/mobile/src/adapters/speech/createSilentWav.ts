const SAMPLE_RATE_HZ = 8000;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTE_COUNT = 44;

/** A mono 16-bit PCM file whose samples are all 0. */
export function createSilentWav(durationS: number): Uint8Array {
  const bytesPerSecond = SAMPLE_RATE_HZ * BYTES_PER_SAMPLE;
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + durationS * bytesPerSecond);
  const header = new DataView(bytes.buffer);
  const encoder = new TextEncoder();

  bytes.set(encoder.encode('RIFF'), 0);
  header.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  header.setUint32(16, 16, true); // Length of the format chunk.
  header.setUint16(20, 1, true); // PCM.
  header.setUint16(22, 1, true); // Channel count.
  header.setUint32(24, SAMPLE_RATE_HZ, true);
  header.setUint32(28, bytesPerSecond, true);
  header.setUint16(32, BYTES_PER_SAMPLE, true);
  header.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  bytes.set(encoder.encode('data'), 36);
  header.setUint32(40, bytes.length - HEADER_BYTE_COUNT, true);
  return bytes;
}
