import { createFakePlatform } from '@test/app/create-fake-platform';
import { createDomainRow } from '@test/app/domain-fixtures';
import fc from 'fast-check';
import { encodeSnapshot } from './encode-snapshot';
import { advanceReplica, loadReplica, saveReplica } from './replica-storage';

const indexByName = (rows) => Object.fromEntries(rows.map((row) => [row.name, row]));

const createDelta = (rows, removedNames, cursor) => ({
  ...encodeSnapshot(rows, cursor),
  isSnapshot: false,
  removedNames,
});

async function storeUpdate(storage, previous, update) {
  const { replica, snapshot } = advanceReplica(previous, update, 0);
  await saveReplica(storage, replica, snapshot);
  return replica;
}

const changeArbitrary = fc.record({
  name: fc.constantFrom('a.com', 'b.net', 'c.co.uk', 'd.io'),
  fields: fc.option(
    fc.record({
      locked: fc.boolean(),
      priceMinor: fc.option(fc.nat()),
      expiresAt: fc.constantFrom(null, '2028-02-29T23:59:59.999Z'),
    }),
  ),
});

test('the stored replica equals the server after every delta, across compactions', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(changeArbitrary, { minLength: 60 }), async (changes) => {
      const { storage } = createFakePlatform();
      const expectedRows = {};
      let replica = await storeUpdate(storage, null, encodeSnapshot([], 'initial'));
      for (const [index, { name, fields }] of changes.entries()) {
        if (fields) expectedRows[name] = createDomainRow(name, fields);
        else delete expectedRows[name];
        const delta = fields
          ? createDelta([expectedRows[name]], [], `${index}`)
          : createDelta([], [name], `${index}`);
        await storeUpdate(storage, replica, delta);
        replica = await loadReplica(storage);
        expect(indexByName(replica.rows)).toEqual(expectedRows);
        expect(replica.cursor).toBe(`${index}`);
      }
      expect(replica.snapshotCursor).not.toBe('initial');
    }),
    { seed: 1, numRuns: 10 },
  );
});

test("a tab's deltas are never applied to another tab's snapshot", async () => {
  const { storage } = createFakePlatform();
  const row = createDomainRow('a.com');
  const firstTabReplica = await storeUpdate(storage, null, encodeSnapshot([row], '1'));
  await storeUpdate(storage, null, encodeSnapshot([row], '3'));
  await storeUpdate(storage, firstTabReplica, createDelta([], ['a.com'], '2'));
  expect(await loadReplica(storage)).toMatchObject({ cursor: '3', rows: [row] });
});
