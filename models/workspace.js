import { v4 as uuid } from 'uuid';
import { damagedRecords } from './damaged';
import { openDrafts } from './drafts';
import { entityFiles } from './entities';
import { finalizeSteps } from './finalizeSteps';
import { formFiles, openCatalog } from './forms';
import { explainFullDisk } from './fullDisk';
import { openLedger } from './ledger';
import { localMediaStore } from './localMediaStore';
import { openQueue, queuePrefix } from './queue';
import { openStateFile } from './stateFile';
import { storedFormat } from './storedFormat';
import { submissionFiles, submissionPath } from './submissions';

export const workspaceFolder = (userId, orgId) => `work/${userId}/${orgId}`;

/** For a browser tab that may not open the workspace, because another has. */
export const countUnsent = async (records, folder) =>
  (await records.keys(queuePrefix(folder))).length;

async function readInstallId({ files, onError }) {
  const install = await openStateFile(files, 'install', storedFormat(1), { id: null });
  const id = install.get().id ?? uuid();
  await install.change(() => ({ id })).catch(onError);
  return id;
}

/**
 * All that one user keeps on this device for one org. `onChange(topic)` tells of a change to
 * 'forms', 'drafts', 'queue', 'entities', 'damaged' or 'lastSync', and `onError` of a failed write
 * that lost nothing and will be made again.
 */
export async function openWorkspace({ storage, clock, userId, orgId, onChange, onError }) {
  const { files, records } = explainFullDisk(storage);
  const folder = workspaceFolder(userId, orgId);
  const media = localMediaStore(files, `${folder}/media`);
  const damaged = damagedRecords({ media, onChange });
  const context = { files, records, clock, folder, media, damaged, onChange, onError };
  const has = async (id) => Boolean(await files.open(submissionPath(folder, id)));

  const [installId, drafts, queue, ledger, catalog] = await Promise.all([
    readInstallId(context),
    openDrafts(context, has),
    openQueue(context),
    openLedger(context),
    openCatalog(context),
  ]);
  const submissions = submissionFiles(context, { queue, ledger, has });
  const forms = formFiles(context, { drafts, queue, ledger, catalog });
  const entities = entityFiles(context, { submissions, forms, ledger });
  const { finalize, resume } = finalizeSteps(context, { submissions, drafts, queue, ledger });
  await resume();

  const parts = { media, damaged, drafts, queue, ledger, submissions, forms, entities };
  return { userId, orgId, installId, files, folder, finalize, ...parts };
}
