import { onStop, runCommand } from './lib/command.js';
import { startEmulators } from './lib/emulators.js';
import { localPath, ports, webUrl } from './lib/environment.js';
import { prepareProject } from './lib/install.js';
import { printMails } from './lib/mail.js';
import { requireFreePorts, requireJava } from './lib/requirements.js';
import { serveWeb } from './lib/webServer.js';

async function start() {
  requireJava();
  await requireFreePorts(Object.values(ports));
  await prepareProject();
  const [emulators] = await Promise.all([
    startEmulators({ dataFolder: localPath('data') }),
    serveWeb(),
  ]);
  onStop(() => console.log('\nSaving the data and stopping…'));

  const { DEMO_EMAILS, DEMO_PASSWORD, seedDemoOnce } = await import('../demo/seed.js');
  const seeding = seedDemoOnce();
  // Stopping half-way would keep half a demo.
  onStop(() => Promise.allSettled([seeding]));
  await seeding;
  console.log(`\nOpen ${webUrl} and sign in with the password ${DEMO_PASSWORD} as:`);
  for (const email of DEMO_EMAILS) console.log(`  ${email}`);
  console.log('\nNo mail is sent: the links of invitations and password resets appear here.');
  console.log('Ctrl-C stops everything and keeps the data.');
  await Promise.all([emulators.stayRunning(), printMails()]);
}

runCommand(start, { interruptedCode: 0 });
