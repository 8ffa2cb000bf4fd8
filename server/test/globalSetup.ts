import { DEFAULT_DATABASE_URL } from "../dev/config.ts";
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from "../dev/databases.ts";
import { migrateDatabase } from "../src/db/migrate.ts";

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const serverUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
  const templateUrl = replaceDatabaseName(serverUrl, `netcord_test_template_${process.pid}`);
  await createDatabaseIfMissing(templateUrl);
  await migrateDatabase(templateUrl);
  project.provide("templateUrl", templateUrl);
  return () => dropDatabase(templateUrl);
}
