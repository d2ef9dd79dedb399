import { aProject, aRun, contentsOf, saving, somePoints } from '../storage/testing/records';
import { createTestDatabase } from '../storage/testing/sqlJs';
import { loadWith } from './testing/loadWith';

/** One run of the app. op-sqlite is faked over real SQLite, with the habits that its source shows. */
async function start(claim: './databaseClaim' | './databaseClaim.web') {
  const database = await createTestDatabase();
  const openAsync = jest.fn(async () => ({
    execute: async (sql, values) => ({ rows: await database.driver.query(sql, values) }),
    async executeBatch(commands) {
      if (commands.length === 0) throw new Error('No SQL commands provided');
      await database.driver.transact(commands);
      return { rowsAffected: 0 };
    },
  }));
  const fakes = {
    '@op-engineering/op-sqlite': () => ({ openAsync }),
    '../databaseClaim': () => jest.requireActual(claim),
  };
  const [{ connectDatabase }, { openSqliteRepositories }] = await loadWith(fakes, () =>
    Promise.all([import('./database'), import('../storage/sqlite')]),
  );
  return { open: () => openSqliteRepositories(connectDatabase), openAsync, database };
}

describe('on a phone', () => {
  it('saves and reads through op-sqlite, and passes on a failed write', async () => {
    const { open, database } = await start('./databaseClaim');
    const store = await open();
    const [project, run, points] = [aProject('p'), aRun('r', 'p'), somePoints('r', 2)];
    await store.projects.save(project);
    await store.runs.save(run, saving(points));

    database.failWrites(true);
    await expect(store.projects.remove('p')).rejects.toThrow('disk is full');
    expect((await contentsOf(store)).projects).toEqual([{ project, runs: [{ run, points, reports: [] }] }]);
  });

  it('explains a database that will not open, and can try again', async () => {
    const { open, openAsync } = await start('./databaseClaim');
    openAsync.mockRejectedValueOnce(new Error('[op-sqlite] could not open database'));
    await expect(open()).rejects.toThrow('Your saved projects could not be opened');
    expect(await (await open()).projects.list()).toEqual([]);
  });
});

describe('in a browser', () => {
  let locked: boolean;

  beforeEach(() => {
    locked = false;
    async function request(_name, _options, whileHeld) {
      if (locked) throw new DOMException('signal timed out', 'TimeoutError');
      locked = true;
      await whileHeld();
      locked = false;
    }
    Object.defineProperty(globalThis, 'navigator', { value: { locks: { request } }, configurable: true });
  });

  it('keeps a second tab away from the files until the first has closed', async () => {
    await (await start('./databaseClaim.web')).open();
    const secondTab = await start('./databaseClaim.web');
    await expect(secondTab.open()).rejects.toThrow('open in another tab');
    expect(secondTab.openAsync).not.toHaveBeenCalled();

    locked = false;
    expect(await (await secondTab.open()).projects.list()).toEqual([]);
  });

  it('does not take its own claim for that of another tab', async () => {
    const { open } = await start('./databaseClaim.web');
    await open();
    expect(await (await open()).projects.list()).toEqual([]);
  });
});
