import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

/** An empty `startDate` keeps the suites' default, a Monday in winter. */
const CONFIGURATIONS = [
  { name: 'london', timeZone: 'Europe/London', startDate: '' },
  { name: 'utc', timeZone: 'UTC', startDate: '' },
  { name: 'los-angeles', timeZone: 'America/Los_Angeles', startDate: '' },
  { name: 'clocks-forward', timeZone: 'Europe/London', startDate: '2030-03-31' },
  { name: 'clocks-back', timeZone: 'America/Los_Angeles', startDate: '2030-10-27' },
];

const CORE_FLOWS = ['booking', 'requests', 'moves', 'diary'].map((name) => `flows/${name}.spec.ts`);

const SUITES = [
  { name: 'server', npmArguments: ['run', 'test:node'] },
  { name: 'browser', npmArguments: ['run', 'test:flows', '--', ...CORE_FLOWS] },
];

function selectByName<Item extends { name: string }>(
  items: Item[],
  name: string | undefined,
): Item[] {
  const selectedItems = items.filter((item) => name === undefined || item.name === name);
  if (selectedItems.length > 0) return selectedItems;
  throw new Error(
    `Unknown name "${name}"; expected one of ${items.map((item) => item.name).join(', ')}`,
  );
}

const { values: options } = parseArgs({
  options: { suite: { type: 'string' }, configuration: { type: 'string' } },
});
const results = [];

for (const suite of selectByName(SUITES, options.suite)) {
  for (const { name, timeZone, startDate } of selectByName(CONFIGURATIONS, options.configuration)) {
    console.log(`\nRunning the ${suite.name} suite in the ${name} configuration`);
    const { status } = spawnSync('npm', suite.npmArguments, {
      stdio: 'inherit',
      env: {
        ...process.env,
        TZ: timeZone,
        SERVER_START_DATE: startDate,
        FLOWS_START_DATE: startDate,
      },
    });
    results.push({ suite: suite.name, configuration: name, passed: status === 0 });
  }
}

console.table(results);
process.exitCode = results.every(({ passed }) => passed) ? 0 : 1;
