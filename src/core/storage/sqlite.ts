import pLimit from 'p-limit';
import type { Entitlement } from '../model/records';
import { migrate } from './migrations';
import type { Repositories } from './repositories';
import { ENTITLEMENT, POINTS, PROJECTS, REPORTS, RUNS } from './sql';
import type { SqlDriver, Statement } from './sqlDriver';
import { StorageError } from './storageError';

/** Rejects with a `StorageError`, having changed nothing, when the database cannot be used. */
export async function openSqliteRepositories(connect: () => Promise<SqlDriver>): Promise<Repositories> {
  try {
    const driver = await connect();
    await migrate(driver);
    // Off by default on every connection, and left off until now so that a migration can rebuild a table.
    await driver.query('PRAGMA foreign_keys = ON', []);
    return createRepositories(driver);
  } catch (error) {
    throw error instanceof StorageError ? error : new StorageError('unreadable', error);
  }
}

function createRepositories(driver: SqlDriver): Repositories {
  // Reads queue too: they share the connection, and would see half of a write that may yet be rolled back.
  const inTurn = pLimit(1);
  const write = (...statements: Statement[]) => inTurn(() => driver.transact(statements));

  async function read<T>(sql: string, ...values: string[]): Promise<T[]> {
    const rows = await inTurn(() => driver.query(sql, values));
    return rows.map(row => JSON.parse(String(row.record)));
  }

  return {
    projects: {
      list: () => read(PROJECTS.list),
      save: project => write([PROJECTS.save, [project.id, JSON.stringify(project)]]),
      remove: id => write([PROJECTS.remove, [id]]),
    },
    runs: {
      list: projectId => read(RUNS.list, projectId),
      save: (run, { saved, removedIds }) =>
        write(
          [RUNS.save, [run.id, run.projectId, JSON.stringify(run)]],
          [POINTS.removeAll, [JSON.stringify(removedIds)]],
          [POINTS.saveAll, [JSON.stringify(saved)]],
          [PROJECTS.setUpdatedAt, [run.updatedAt, run.projectId]],
        ),
      remove: id => write([RUNS.remove, [id]]),
    },
    points: {
      list: runId => read(POINTS.list, runId),
    },
    reports: {
      list: runId => read(REPORTS.list, runId),
      listForProject: projectId => read(REPORTS.listForProject, projectId),
      save: report => write([REPORTS.save, [report.id, report.runId, JSON.stringify(report)]]),
      remove: id => write([REPORTS.remove, [id]]),
    },
    entitlement: {
      load: async () => (await read<Entitlement>(ENTITLEMENT.load))[0] ?? null,
      save: entitlement => write([ENTITLEMENT.save, [JSON.stringify(entitlement)]]),
    },
  };
}
