import { openAsync } from '@op-engineering/op-sqlite';
import type { SqlDriver } from '../storage/sqlDriver';
import { claimDatabase } from './databaseClaim';

const DATABASE_NAME = 'foundation-steps.sqlite';

export async function connectDatabase(): Promise<SqlDriver> {
  await claimDatabase(DATABASE_NAME);
  const database = await openAsync({ name: DATABASE_NAME });
  return {
    query: async (sql, values) => (await database.execute(sql, values)).rows,
    async transact(statements) {
      await database.executeBatch(statements);
    },
  };
}
