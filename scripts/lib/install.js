import { SetupProblem, succeeds } from './command.js';
import { unlessFresh } from './freshness.js';

export const installPackages = () =>
  unlessFresh('node_modules', ['npm-shrinkwrap.json'], async () => {
    console.error('Installing packages…');
    // Standard output is left to the script itself, whose output may be piped.
    const options = { stdio: ['ignore', 2, 2] };
    if (
      !(await succeeds(
        'npm',
        ['ci', '--include=dev', '--ignore-scripts', '--loglevel=error'],
        options,
      ))
    ) {
      throw new SetupProblem(
        'The packages could not be installed: see the message from npm above.',
      );
    }
  });

/** Takes a fresh clone to the point where the app can be built. */
export async function prepareProject() {
  await installPackages();
  const { generateAssets } = await import('../generate/index.js');
  await generateAssets();
}
