import type { SqlDriver, Statement } from './sqlDriver';
import { StorageError } from './storageError';

/**
 * The schema's version is the number of these that have run. Add to the end, and never edit one that has shipped.
 *
 * A row holds its keys as columns and the whole record as JSON. JSON escapes NULs and broken surrogate pairs, which
 * SQLite's bindings cut or replace, so whatever was typed or pasted comes back unchanged.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE projects (
      id TEXT PRIMARY KEY,
      record TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE runs (
      id TEXT PRIMARY KEY,
      project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
      record TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE points (
      id TEXT PRIMARY KEY,
      run_id TEXT NOT NULL REFERENCES runs ON DELETE CASCADE,
      record TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE reports (
      id TEXT PRIMARY KEY,
      run_id TEXT NOT NULL REFERENCES runs ON DELETE CASCADE,
      record TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE entitlement (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      record TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX runs_by_project ON runs (project_id)',
    'CREATE INDEX points_by_run ON points (run_id)',
    'CREATE INDEX reports_by_run ON reports (run_id)',
  ],
];

/** One transaction holds every outstanding migration and the new version, so a failure leaves the old schema whole. */
export async function migrate(driver: SqlDriver, migrations = MIGRATIONS): Promise<void> {
  const [row] = await driver.query('PRAGMA user_version', []);
  const version = Number(row.user_version);
  if (version > migrations.length) throw new StorageError('newerVersion');
  if (version === migrations.length) return;

  const steps = [...migrations.slice(version).flat(), `PRAGMA user_version = ${migrations.length}`];
  await driver.transact(steps.map((sql): Statement => [sql, []]));
}
