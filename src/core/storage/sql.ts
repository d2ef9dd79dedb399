// Ties in a list's order fall to rowid, which is the order of first saving: an upsert keeps its row.

export const PROJECTS = {
  list: `SELECT record FROM projects ORDER BY record ->> 'updatedAt' DESC, rowid DESC`,
  save: 'INSERT INTO projects (id, record) VALUES (?, ?) ON CONFLICT DO UPDATE SET record = excluded.record',
  setUpdatedAt: `UPDATE projects SET record = json_set(record, '$.updatedAt', ?) WHERE id = ?`,
  remove: 'DELETE FROM projects WHERE id = ?',
};

export const RUNS = {
  list: `SELECT record FROM runs WHERE project_id = ? ORDER BY record ->> 'createdAt', rowid`,
  save: `INSERT INTO runs (id, project_id, record) VALUES (?, ?, ?)
    ON CONFLICT DO UPDATE SET project_id = excluded.project_id, record = excluded.record`,
  remove: 'DELETE FROM runs WHERE id = ?',
};

// Points travel as one JSON array: in a browser each statement is a round trip to a worker.
export const POINTS = {
  list: `SELECT record FROM points WHERE run_id = ? ORDER BY record ->> 'order', rowid`,
  // Without a WHERE, SQLite would read ON CONFLICT as the ON of a join.
  saveAll: `INSERT INTO points (id, run_id, record)
    SELECT value ->> 'id', value ->> 'runId', value FROM json_each(?) WHERE true
    ON CONFLICT DO UPDATE SET run_id = excluded.run_id, record = excluded.record`,
  removeAll: 'DELETE FROM points WHERE id IN (SELECT value FROM json_each(?))',
};

const NEWEST_FIRST = `ORDER BY record ->> 'createdAt' DESC, rowid DESC`;

export const REPORTS = {
  list: `SELECT record FROM reports WHERE run_id = ? ${NEWEST_FIRST}`,
  listForProject: `SELECT record FROM reports WHERE run_id IN (SELECT id FROM runs WHERE project_id = ?) ${NEWEST_FIRST}`,
  save: `INSERT INTO reports (id, run_id, record) VALUES (?, ?, ?)
    ON CONFLICT DO UPDATE SET run_id = excluded.run_id, record = excluded.record`,
  remove: 'DELETE FROM reports WHERE id = ?',
};

export const ENTITLEMENT = {
  load: 'SELECT record FROM entitlement',
  save: 'INSERT OR REPLACE INTO entitlement (id, record) VALUES (1, ?)',
};
