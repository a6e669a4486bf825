import { Injectable } from '@nestjs/common';
import pg from 'pg';
import { DataSource, type EntityManager } from 'typeorm';

/** SQL that PostgreSQL parses once per connection. */
export interface Statement<Row> {
  readonly name: string;
  readonly text: string;
  /** Never set; it carries the row type. */
  readonly row?: Row;
}

/** `name` must be unique in the server and at most 63 characters long. */
export function defineStatement<Row = never>(name: string, text: string): Statement<Row> {
  return { name, text };
}

// Raw rows use the entities' representations: instants and counts are numbers, dates are strings.
const { builtins } = pg.types;
const rowTypes = new pg.TypeOverrides();
// V8 reads PostgreSQL's ISO output, with any offset, three times faster than pg's own parser.
rowTypes.setTypeParser(builtins.TIMESTAMPTZ, Date.parse);
rowTypes.setTypeParser(builtins.DATE, String);
rowTypes.setTypeParser(builtins.INT8, Number);
rowTypes.setTypeParser(builtins.NUMERIC, Number);

@Injectable()
export class Database {
  constructor(private readonly dataSource: DataSource) {}

  /** The entity manager for work outside a transaction. */
  get manager(): EntityManager {
    return this.dataSource.manager;
  }

  /** Every query in `work` must use its `manager`; a second connection can exhaust the pool. */
  runTransaction<Result>(work: (manager: EntityManager) => Promise<Result>): Promise<Result> {
    return this.dataSource.transaction(work);
  }

  /** Runs a prepared statement on the pool, or in the transaction of `manager`. */
  async runStatement<Row>(
    statement: Statement<Row>,
    values: unknown[],
    manager?: EntityManager,
  ): Promise<Row[]> {
    const transactionRunner = manager?.queryRunner;
    const runner = transactionRunner ?? this.dataSource.createQueryRunner();
    try {
      const client: pg.PoolClient = await runner.connect();
      const { name, text } = statement;
      const result = await client.query({ name, text, values, types: rowTypes });
      return result.rows;
    } finally {
      if (!transactionRunner) await runner.release();
    }
  }
}
