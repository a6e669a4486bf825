import { createTemplateDatabase } from '../../../server/test/global-setup.ts';

/** Migrates the template database that each test clones. Returns the teardown. */
export default async function setUpDatabase(): Promise<() => Promise<void>> {
  const template = await createTemplateDatabase();
  process.env.FLOWS_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
