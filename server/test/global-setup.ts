import 'reflect-metadata';
import type { TestProject } from 'vitest/node';
import { migrateDatabase } from '../src/database/migrate-database.ts';
import { createTestDatabase, type TestDatabase } from './postgres.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabase: string;
  }
}

export async function createTemplateDatabase(): Promise<TestDatabase> {
  const template = await createTestDatabase();
  try {
    await migrateDatabase(template.url);
  } catch (error) {
    await template.drop();
    throw error;
  }
  return template;
}

/** Migrates one template database for this run. Each test file clones it. */
export default async function setUpTemplate(project: TestProject): Promise<() => Promise<void>> {
  const template = await createTemplateDatabase();
  project.provide('templateDatabase', template.name);
  return template.drop;
}
