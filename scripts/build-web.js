import { runCommand } from './lib/command.js';
import { prepareProject } from './lib/install.js';
import { buildWeb } from './lib/webBuild.js';

runCommand(async () => {
  await prepareProject();
  await buildWeb('dist');
  console.log('The web app is in dist/.');
});
