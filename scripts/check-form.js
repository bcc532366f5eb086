import { existsSync, readFileSync, statSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { promisify } from 'node:util';
import { generateLanguageTable } from './generate/languageTable.js';
import { runCommand, SetupProblem } from './lib/command.js';
import { installPackages } from './lib/install.js';

// The command exits as soon as it returns, so a pipe must have taken all of the output.
const print = (stream, lines) =>
  promisify(stream.write.bind(stream))(lines.map((line) => `${line}\n`).join(''));

async function english() {
  const { I18n } = await import('i18n-js');
  const { MESSAGES } = await import('../functions/engine/messages.js');
  const i18n = new I18n({
    en: { engine: MESSAGES, ...JSON.parse(readFileSync('locales/en/import.json')) },
  });
  return (key, params) => i18n.t(key, params);
}

runCommand(async () => {
  const paths = process.argv.slice(2).map((path) => resolve(process.env.INIT_CWD ?? '.', path));
  if (!paths.length)
    throw new SetupProblem('Usage: npm run -s check-form -- FILE.xlsx [LIST.csv …]');
  const missing = paths.find((path) => !existsSync(path) || statSync(path).isDirectory());
  if (missing) throw new SetupProblem(`There is no file ${missing}.`);

  await installPackages();
  await generateLanguageTable();
  const { checkFileSize } = await import('../utils/spreadsheet/index.js');
  const { describeFinding } = await import('../utils/xlsform/findings.js');
  const { importForm } = await import('../utils/xlsform/index.js');
  const t = await english();

  try {
    for (const path of paths) checkFileSize({ name: basename(path), size: statSync(path).size });
    const { title, definition, errors, warnings } = await importForm(
      paths.map((path) => ({ name: basename(path), bytes: readFileSync(path) })),
    );
    await print(process.stderr, [
      ...errors.map((error) => describeFinding(error, t)),
      ...warnings.map((warning) => `warning: ${describeFinding(warning, t)}`),
    ]);
    if (errors.length) return 1;
    await print(process.stdout, [JSON.stringify({ title, ...definition }, null, 2)]);
    return 0;
  } catch (error) {
    throw error.name === 'AppError'
      ? new SetupProblem(t(`errors.${error.code}`, error.params))
      : error;
  }
});
