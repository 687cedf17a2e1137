import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readChecks } from '@domain-manager/server/adapters/epp/read-check';
import { readDomain } from '@domain-manager/server/adapters/epp/read-domain';
import { readPollMessages, readTransfer } from '@domain-manager/server/adapters/epp/read-transfer';
import { EppResultError, readResponse } from '@domain-manager/server/adapters/epp/response';
import {
  findDate,
  findElement,
  findText,
  parseFrame,
} from '@domain-manager/server/adapters/epp/xml';
import { describe, expect, test } from 'vitest';
import { validateXML } from 'xmllint-wasm';
import { startEppBackend } from '../contract/registry-backends';
import { defineRegistryContract } from '../contract/registry-contract';
import { getConformancePath } from './conformance-data';

const schemaDirectory = getConformancePath('epp-xsd');
const frameDirectory = getConformancePath('epp-frames');

/** Validates all frames in one call, because each call starts a WebAssembly instance. */
async function findSchemaErrors(frames) {
  const schemas = readdirSync(schemaDirectory)
    .filter((fileName) => fileName.endsWith('.xsd'))
    .map((fileName) => ({
      fileName,
      contents: readFileSync(join(schemaDirectory, fileName), 'utf8'),
    }));
  const { errors } = await validateXML({
    xml: frames.map((contents, index) => ({ fileName: `${index}.xml`, contents })),
    schema: schemas.filter(({ fileName }) => fileName === 'all.xsd'),
    preload: schemas.filter(({ fileName }) => fileName !== 'all.xsd'),
  });
  return errors.map((error) => error.rawMessage);
}

function readFrameText(fileName) {
  return readFileSync(join(frameDirectory, fileName), 'utf8');
}

function readFrame(name) {
  return parseFrame(readFrameText(`${name}.xml`));
}

describe('frames exchanged by the contract suite', () => {
  let backend;
  defineRegistryContract(async () => (backend = await startEppBackend()));

  test('are valid against the RFC schemas', async () => {
    await backend.registry.getTldPrices(['com']);
    await backend.registry.close();
    const { exchanges } = backend.server;
    expect(new Set(exchanges.map(({ commandName }) => commandName)).size).toBe(13);
    expect(await findSchemaErrors(exchanges.map(({ request }) => request))).toEqual([]);
    expect(await findSchemaErrors(exchanges.map(({ response }) => response))).toEqual([]);
  });

  test('fail validation when an element is misnamed', async () => {
    const { request } = backend.server.exchanges.find(
      ({ commandName }) => commandName === 'domain:renew',
    );
    expect(await findSchemaErrors([request.replaceAll('curExpDate', 'expiry')])).not.toEqual([]);
  });
});

describe('responses of other EPP servers', () => {
  const fileNames = readdirSync(frameDirectory, { recursive: true }).filter((fileName) =>
    /(?<!\.command)\.xml$/.test(fileName),
  );

  test.each(fileNames)('%s', (fileName) => {
    const xml = readFrameText(fileName);
    const root = parseFrame(xml);
    if (fileName.includes('greeting'))
      return expect(findText(root, 'epp:objURI')).toMatch(/^(urn|http)/);

    const { resultCode, registryId } = readResponse(root);
    expect(resultCode).toBe(Number(/result code="(\d+)"/.exec(xml)[1]));
    expect(registryId).not.toBe('');
    if (resultCode === 1301) expect(readPollMessages(root, '')).toHaveLength(1);
    if (xml.includes('chkData')) expect(readChecks(root)).not.toEqual([]);
    if (xml.includes('trnData'))
      expect(readTransfer(root, '').actionAt.getTime()).toBeGreaterThan(0);
    if (xml.includes('exDate'))
      expect(findDate(root, 'domain:exDate').getTime()).toBeGreaterThan(0);
    if (findElement(root, 'domain:infData')) expect(xml).toContain(readDomain(root).info.name);
  });

  test.each([
    [
      'nomulus-check-fee-premium',
      0,
      {
        premium: true,
        fees: { create: { costMinor: 10_000, years: 1 }, restore: { costMinor: 1700 } },
      },
    ],
    ['nomulus-check-fee-reserved', 0, { name: 'reserved.tld', available: false, premium: false }],
    [
      'domainr-check-fee-default-namespace',
      0,
      { available: true, premium: false, fees: { create: { costMinor: 30_000 } } },
    ],
    [
      'namingo-session/02-domain-check-fee.response',
      1,
      { name: 'silver.test', premium: true, fees: { create: { costMinor: 50_000 } } },
    ],
  ])('fees of %s', (name, index, expected) => {
    expect(readChecks(readFrame(name))[index]).toMatchObject(expected);
  });

  test('domain data does not depend on prefixes or case', () => {
    const domain = readDomain(readFrame('instant-epp-info'));
    expect(domain.info).toMatchObject({
      locked: true,
      nameservers: ['one.ns.idstest111.com', 'two.ns.idstest111.com'],
      expiresAt: new Date('2023-12-01T23:41:40Z'),
    });
    expect(readDomain(readFrame('derived-info-prefixed-root'))).toEqual(domain);
  });

  test('redemptionPeriod takes precedence over pendingDelete', () => {
    expect(
      readDomain(readFrame('namingo-session/23-domain-info-redemption.response')).info.phase,
    ).toBe('redemption');
  });

  test.each([
    [
      'nomulus-poll-transfer',
      [
        {
          kind: 'transfer',
          name: 'test.example',
          transfer: { direction: 'in', status: 'completed' },
        },
      ],
    ],
    ['nomulus-poll-autorenew', [{ id: '5-2011', kind: 'domain_changed', name: 'test.example' }]],
    ['nomulus-poll-pending-action', [{ kind: 'domain_changed', text: 'Domain deleted.' }]],
    [
      'namingo-session/19-poll-request.response',
      [{ transfer: { direction: 'out', status: 'pending' } }],
    ],
    ['instant-epp-poll-low-balance', [{ kind: 'notice' }]],
    ['nomulus-poll-empty', []],
  ])('message of %s', (name, expected) => {
    expect(readPollMessages(readFrame(name), 'NewRegistrar')).toMatchObject(expected);
  });

  test.each([
    ['namingo-session/07-domain-create-duplicate.response', 'name_unavailable'],
    ['namingo-session/16-transfer-locked.response', 'status_prohibited'],
    ['instant-epp-error-not-found', 'not_found'],
    ['nomulus-error-blocked-name', 'rejected'],
  ])('%s is %s', (name, expectedCode) => {
    expect(new EppResultError(readResponse(readFrame(name))).code).toBe(expectedCode);
  });
});
