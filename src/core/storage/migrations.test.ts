import { readFileSync } from 'node:fs';
import { migrate, MIGRATIONS } from './migrations';
import { contentsOf } from './testing/records';
import { createTestDatabase } from './testing/sqlJs';
import version1Contents from './testing/version1.json';

const empty = () => createTestDatabase();
const version1 = () => createTestDatabase(new Uint8Array(readFileSync(`${__dirname}/testing/version1.sqlite`)));

async function stateOf({ driver }) {
  const [{ user_version: version }] = await driver.query('PRAGMA user_version', []);
  const schema = await driver.query('SELECT type, name, sql FROM sqlite_schema ORDER BY name', []);
  const rows = {};
  for (const { type, name } of schema)
    if (type === 'table') rows[name] = await driver.query(`SELECT * FROM ${name}`, []);
  return { version, schema, rows };
}

it('opens a stored version 1 database with all of its records', async () => {
  expect(await contentsOf(await (await version1()).open())).toEqual(version1Contents);
});

it('gives a version 1 database the same schema as a new one', async () => {
  const [old, fresh] = [await version1(), await empty()];
  await old.open();
  await fresh.open();
  expect(await stateOf(old)).toMatchObject({ version: MIGRATIONS.length, schema: (await stateOf(fresh)).schema });
});

it('writes nothing to a database that is up to date', async () => {
  const database = await empty();
  await database.open();
  database.failStatement(1);
  await database.open();
  expect(database.hasFailed()).toBe(false);
});

describe.each([
  ['an empty database', empty],
  ['a version 1 database', version1],
])('migrating %s', (_, create) => {
  // Stand-ins for migrations yet to be written. The second needs the first.
  const migrations = [
    ...MIGRATIONS,
    ['ALTER TABLE projects ADD COLUMN client TEXT', `UPDATE runs SET record = json_set(record, '$.soil', 'clay')`],
    ['CREATE INDEX projects_by_client ON projects (client)'],
  ];

  it('is all or nothing, whichever statement fails, and succeeds at the next start', async () => {
    const untroubled = await create();
    const before = await stateOf(untroubled);
    await migrate(untroubled.driver, migrations);
    const after = await stateOf(untroubled);
    expect(after.version).toBe(migrations.length);

    const statements = [...migrations.slice(before.version).flat(), 'the new version', 'COMMIT'];
    for (let nth = 1; nth <= statements.length; nth++) {
      const database = await create();
      database.failStatement(nth);
      await expect(migrate(database.driver, migrations)).rejects.toThrow('disk is full');
      expect(await stateOf(database)).toEqual(before);

      await migrate(database.driver, migrations);
      expect(await stateOf(database)).toEqual(after);
    }
  });
});
