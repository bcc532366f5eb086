import pLimit from 'p-limit';

const READS_AT_ONCE = 20;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** How many bytes each kind of thing in a workspace takes. */
export async function storageUse({ files, folder, media, forms, drafts, queue, damaged }) {
  const limit = pLimit(READS_AT_ONCE);
  const total = async (items, measure) => sum(await limit.map(items, measure));
  const inFolders = (...names) => total(names, (name) => files.folderBytes(`${folder}/${name}`));

  const unsent = [...drafts.list(), ...queue.list(), ...damaged.list()];
  const unsentMedia = await total(unsent, ({ id }) => media.bytesUsed(id));
  const choiceImages = await total(forms.list(), ({ survey_id }) => media.bytesUsed(survey_id));
  return {
    drafts: await drafts.bytesUsed(),
    records: await inFolders('submissions', 'receipts'),
    unsentMedia,
    syncedMedia: Math.max(0, (await media.bytesUsed()) - unsentMedia - choiceImages),
    forms: (await inFolders('forms')) + choiceImages,
  };
}

/** Removes the files of the submissions whose receipt can be read, and no others. */
export async function clearSyncedMedia({ submissions, media }) {
  for (const { id, files } of await submissions.list()) {
    if (files > 0 && (await submissions.receipt(id))) await media.removeAll(id);
  }
}
