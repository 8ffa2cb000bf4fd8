import pg from "pg";
import { getSqlState } from "../src/db/database.ts";

const UNDEFINED_DATABASE_SQL_STATE = "3D000";

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runStatement(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const template = templateUrl ? quoteDatabaseName(templateUrl) : "template0";
  await runStatement(
    replaceDatabaseName(databaseUrl, "postgres"),
    `create database ${quoteDatabaseName(databaseUrl)} template ${template} encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runStatement(
    replaceDatabaseName(databaseUrl, "postgres"),
    `drop database if exists ${quoteDatabaseName(databaseUrl)} with (force)`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, "select 1");
  } catch (error) {
    if (getSqlState(error) !== UNDEFINED_DATABASE_SQL_STATE) {
      const { username, host, pathname } = new URL(databaseUrl);
      throw new Error(
        `Cannot connect to PostgreSQL at ${username}@${host}${pathname}. Start PostgreSQL, or set ` +
          "DATABASE_URL=postgres://user:password@host:port/database to use another server.",
        { cause: error },
      );
    }
    await createDatabase(databaseUrl);
  }
}
