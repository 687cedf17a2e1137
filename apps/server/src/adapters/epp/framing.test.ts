import { Readable } from 'node:stream';
import { chunk } from 'es-toolkit';
import { expect, test } from 'vitest';
import { decodeFrames, encodeFrame } from './framing';

function collectFrames(chunks) {
  return Readable.from(decodeFrames(chunks)).toArray();
}

test('the length counts bytes and includes the header', () => {
  expect([...encodeFrame('é')]).toEqual([0, 0, 0, 6, 0xc3, 0xa9]);
});

test.each([1, 3, 7, 1000])('frames survive chunks of %i bytes', async (chunkSize) => {
  const frames = ['<a>möwe</a>', '<b>日本語</b>'];
  const chunks = chunk([...Buffer.concat(frames.map(encodeFrame))], chunkSize);
  expect(await collectFrames(chunks.map((bytes) => Buffer.from(bytes)))).toEqual(frames);
});

test('a peer that does not speak EPP is rejected by its length', async () => {
  await expect(collectFrames([Buffer.from('HTTP/1.1 400')])).rejects.toThrow('frame length');
});
