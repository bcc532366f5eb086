import { openStateFile } from './stateFile';
import { storedFormat } from './storedFormat';

/** An org's own interface languages on the device: `{ cursor, languages }`, the latter by code. */
export const openOrgLanguages = (files, orgId) =>
  openStateFile(files, `languages/${orgId}`, storedFormat(1), { cursor: null, languages: {} });
