import type { Database } from './database';

/**
 * Returns a getter that calls `prepareStatement` once per database. It is for frequent queries,
 * which take longer to build and plan than to run.
 */
export function defineStatement<Statement>(
  prepareStatement: (db: Database) => Statement
): (db: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return db => {
    const statement = statements.get(db) ?? prepareStatement(db);
    statements.set(db, statement);
    return statement;
  };
}
