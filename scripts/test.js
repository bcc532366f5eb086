import './lib/testSettings.js';
import { runCommand, SetupProblem } from './lib/command.js';
import { provideTestEmulators } from './lib/emulators.js';
import { prepareProject } from './lib/install.js';
import { requireChromium, requireJava } from './lib/requirements.js';
import { SUITES } from './lib/suites.js';

runCommand(async () => {
  const [only, filter] = process.argv.slice(2);
  const names = Object.keys(SUITES);
  if (only && !names.includes(only)) {
    throw new SetupProblem(`There is no suite "${only}". Choose one of: ${names.join(', ')}.`);
  }
  const chosen = only ? [only] : names;
  const needs = (what) => chosen.some((name) => SUITES[name].needs.includes(what));

  if (needs('emulators')) requireJava();
  if (needs('browser')) requireChromium();
  await prepareProject();
  if (needs('emulators')) await provideTestEmulators();

  const results = [];
  for (const name of chosen) {
    console.log(`\n── ${name} ──`);
    const { passed, failed } = await SUITES[name].run(filter);
    if (passed + failed === 0) console.error(`No test ran in "${name}".`);
    results.push({ name, passed, failed: passed + failed === 0 ? 1 : failed });
  }

  const total = (outcome) => results.reduce((sum, result) => sum + result[outcome], 0);
  const failing = results.filter(({ failed }) => failed).map(({ name }) => name);
  if (failing.length) console.error(`\nFailures in: ${failing.join(', ')}`);
  console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
  return failing.length ? 1 : 0;
});
