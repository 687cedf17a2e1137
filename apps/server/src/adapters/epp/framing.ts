/** RFC 5734, section 4: a 32-bit big-endian length, which counts its own four bytes. */
const HEADER_BYTE_COUNT = 4;
const MAX_FRAME_BYTE_COUNT = 4 * 2 ** 20;

export function encodeFrame(xml: string): Buffer {
  const frame = Buffer.alloc(HEADER_BYTE_COUNT + Buffer.byteLength(xml));
  frame.writeUInt32BE(frame.length);
  frame.write(xml, HEADER_BYTE_COUNT);
  return frame;
}

export async function* decodeFrames(chunks: AsyncIterable<Buffer>): AsyncGenerator<string, void> {
  const decoder = new TextDecoder();
  let buffer = Buffer.alloc(0);
  for await (const chunk of chunks) {
    buffer = Buffer.concat([buffer, chunk]);
    while (buffer.length >= HEADER_BYTE_COUNT) {
      const byteCount = buffer.readUInt32BE();
      if (byteCount <= HEADER_BYTE_COUNT || byteCount > MAX_FRAME_BYTE_COUNT) {
        throw new Error(`Invalid EPP frame length ${byteCount}`);
      }
      if (buffer.length < byteCount) break;
      yield decoder.decode(buffer.subarray(HEADER_BYTE_COUNT, byteCount));
      buffer = buffer.subarray(byteCount);
    }
  }
}
