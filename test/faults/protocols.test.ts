import { Readable } from 'node:stream';
import { decodeFrames, encodeFrame } from '@domain-manager/server/adapters/epp/framing';
import { readChecks } from '@domain-manager/server/adapters/epp/read-check';
import { readDomain } from '@domain-manager/server/adapters/epp/read-domain';
import { readPollMessages } from '@domain-manager/server/adapters/epp/read-transfer';
import { readResponse } from '@domain-manager/server/adapters/epp/response';
import { parseFrame } from '@domain-manager/server/adapters/epp/xml';
import { extractReply } from '@domain-manager/server/modules/inquiries/inbound-mail/extract-reply';
import { chunk, flattenObject } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatFields, URN } from '../contract/epp/epp-frames';
import { PROPERTY_OPTIONS } from './create-random';
import { createMutationArbitrary, INVALID_STRINGS } from './invalid-values';

describe('EPP', () => {
  const DATE = '2027-01-07T10:00:00.0Z';
  const FRAME = `<epp xmlns="${URN}epp-1.0" xmlns:d="${URN}domain-1.0" xmlns:f="${URN}epp:fee-1.0" xmlns:s="${URN}secDNS-1.1">
    <response><result code="1000"><msg>Completed</msg></result><msgQ count="1" id="7"/>
      <d:chkData><d:name avail="1">a.com</d:name></d:chkData>
      <d:infData>${formatFields('d', { crDate: DATE, exDate: DATE, trDate: DATE, upDate: DATE, hostObj: 'ns.a.com' })}</d:infData>
      <d:trnData>${formatFields('d', { trStatus: 'clientApproved', reID: 'us', acID: 'them', acDate: DATE })}</d:trnData>
      <s:dsData>${formatFields('s', { keyTag: 1, alg: 13, digestType: 2, digest: 'AB' })}</s:dsData>
      <f:currency>USD</f:currency>
      <f:cd><f:objID>a.com</f:objID><f:command name="create">${formatFields('f', { period: 1, fee: '10.00' })}</f:command></f:cd>
    </response></epp>`;

  const decodeBytes = (bytes, chunkSize) =>
    Readable.from(
      decodeFrames(Readable.from(chunk([...bytes], chunkSize).map((part) => Buffer.from(part)))),
    ).toArray();

  test('frames survive any chunking, and trailing bytes cause at most a length error', async () => {
    const texts = fc.array(fc.string({ unit: 'grapheme' }).map((text) => `<${text}`));
    await fc.assert(
      fc.asyncProperty(
        texts,
        fc.integer({ min: 1, max: 200 }),
        fc.uint8Array(),
        async (frames, chunkSize, trailingBytes) => {
          const bytes = Buffer.concat(frames.map(encodeFrame));
          expect(await decodeBytes(bytes, chunkSize)).toEqual(frames);
          await decodeBytes(Buffer.concat([bytes, trailingBytes]), chunkSize).catch((error) =>
            expect(error.message).toMatch(/^Invalid EPP frame length/),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  const frameWithInvalidText = fc
    .tuple(
      fc.constantFrom(...FRAME.matchAll(/(?<=>)[^<\s]+/g)),
      fc.constantFrom(...INVALID_STRINGS),
    )
    .map(
      ([match, text]) =>
        FRAME.slice(0, match.index) + text + FRAME.slice(match.index + match[0].length),
    );
  const frames = fc.oneof(
    frameWithInvalidText,
    createMutationArbitrary(
      [FRAME],
      ['<', '>', '&', '"', '&x;', '<!--', '<![CDATA[', '<!DOCTYPE a>'],
    ),
  );
  const isInvalidValue = (value) =>
    value instanceof Date
      ? Number.isNaN(value.getTime())
      : typeof value === 'number' && !(Number.isSafeInteger(value) && value >= 0);

  test.each(Object.entries({ readChecks, readDomain, readPollMessages }))(
    '%s returns valid dates and numbers, or throws a frame error',
    (_, readFrame) => {
      const readValues = (xml) =>
        flattenObject({ result: readFrame(readResponse(parseFrame(xml)).root, 'us') });
      expect(Object.values(readValues(FRAME))).toContain('a.com');
      fc.assert(
        fc.property(frames, (xml) => {
          let values = {};
          try {
            values = readValues(xml);
          } catch (error) {
            expect(String(error)).toMatch(/^(ParseError|Error: The frame)/);
          }
          expect(Object.entries(values).filter(([, value]) => isInvalidValue(value))).toEqual([]);
        }),
        PROPERTY_OPTIONS,
      );
    },
  );
});

describe('inbound mail', () => {
  const HEADERS = 'From: Buyer <buyer@example.com>\r\nSubject: =?utf-8?Q?Re=3A_offer?=\r\n';
  const SAMPLES = [
    `${HEADERS}\r\nDeal.\r\n\r\nOn 5 Jan 2027, Seller <a@example.com> wrote:\r\n> Hello`,
    `${HEADERS}Content-Type: text/plain; charset=utf-16le\r\nContent-Transfer-Encoding: base64\r\n\r\nRABlAGEAbAAA2CEA`,
    `${HEADERS}Content-Type: multipart/mixed; boundary=b\r\n\r\n--b\r\nContent-Type: text/html\r\nContent-Transfer-Encoding: quoted-printable\r\n\r\n<p>3.800 =E2=82=AC</p><blockquote>Hello</blockquote>\r\n--b--`,
  ];
  const TOKENS = [
    '\r\n',
    '\r\n\r\n',
    '--b',
    '=',
    '=00',
    '=?',
    ':',
    ';',
    '<div>',
    '&#xD800;',
    '&#0;',
    '> ',
  ];

  /** Any error but a 400 makes the sending server retry the same message for days. */
  async function expectTextOrRefusal(message) {
    const reply = await extractReply(Buffer.from(message)).catch(
      (error) => void expect(error).toMatchObject({ status: 400 }),
    );
    for (const text of Object.values(reply ?? {}))
      expect(text.isWellFormed() && !text.includes('\0'), JSON.stringify(text.slice(0, 80))).toBe(
        true,
      );
  }

  test('a mutated message gives text that PostgreSQL can store, or a refusal', () =>
    fc.assert(fc.asyncProperty(createMutationArbitrary(SAMPLES, TOKENS), expectTextOrRefusal), {
      ...PROPERTY_OPTIONS,
      numRuns: PROPERTY_OPTIONS.numRuns / 4,
    }));

  test.each([
    ['deeply nested HTML', `Content-Type: text/html\r\n\r\n${'<div>'.repeat(20_000)}Deal`],
    [
      'too many parts',
      `Content-Type: multipart/mixed; boundary=b\r\n\r\n${'--b\r\n\r\nDeal\r\n'.repeat(5000)}`,
    ],
    ['an oversized header', `Subject: ${'a'.repeat(1_500_000)}\r\n\r\nDeal`],
  ])('a message with %s gives text or a refusal', (_, message) => expectTextOrRefusal(message));
});
