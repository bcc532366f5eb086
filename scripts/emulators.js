import './lib/testSettings.js';
import { runCommand } from './lib/command.js';
import { startEmulators } from './lib/emulators.js';
import { installPackages } from './lib/install.js';

runCommand(async () => {
  await installPackages();
  const emulators = await startEmulators();
  console.log('Ready. Tests and benchmarks use these emulators when REUSE_EMULATORS=1 is set.');
  await emulators.stayRunning();
});
