import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';
import { SetupProblem } from './command.js';
import { HOST } from './environment.js';

export const findOnPath = (name) =>
  process.env.PATH.split(delimiter)
    .map((folder) => join(folder, name))
    .find(existsSync);

export function requireJava() {
  if (spawnSync('java', ['-version']).status === 0) return;
  throw new SetupProblem(
    'Java is missing: install Java 17 or later (Debian: apt-get install default-jre-headless).',
  );
}

export function requireChromium() {
  const path =
    process.env.CHROMIUM ??
    ['chromium', 'chromium-browser', 'google-chrome'].map(findOnPath).find(Boolean);
  if (path && existsSync(path)) return path;
  throw new SetupProblem(
    'Chromium is missing: install it (Debian: apt-get install chromium) or set CHROMIUM to its path.',
  );
}

export async function requireFreePorts(ports) {
  for (const port of ports) {
    const probe = createServer().listen(port, HOST);
    try {
      await once(probe, 'listening');
    } catch (error) {
      if (error.code !== 'EADDRINUSE') throw error;
      throw new SetupProblem(
        `Port ${port} is busy: stop what uses it, or set PORT to the first of nine free ports.`,
      );
    }
    await once(probe.close(), 'close');
  }
}
