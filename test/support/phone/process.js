import { forgetListeners } from './radio';

/**
 * Starts the app as a new process would: every module is loaded afresh, and it has only the given
 * disk. `kill()` gives the disk as it was at that moment, so nothing done on the way out counts.
 */
export async function startProcess(disk = { records: {}, files: {} }) {
  jest.resetModules();
  const library = require('@testing-library/react-native/pure');
  const { deleteApp, getApp } = require('firebase/app');
  const { readDisk, writeDisk } = require('./disk');
  const { launchApp, ...user } = require('./user');

  await writeDisk(disk);
  const screen = launchApp();

  async function kill() {
    const left = await readDisk();
    screen.unmount();
    forgetListeners();
    await deleteApp(getApp());
    return left;
  }

  return { ...user, screen, act: library.act, kill };
}
