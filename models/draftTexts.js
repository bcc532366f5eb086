// All records share a few megabytes, so only a few small drafts are kept there.
const RECORD_LENGTH = 20_000;
const RECORD_COUNT = 20;

/** Where each draft's text is: a record if that is safe, and otherwise, for good, a file. */
export async function openDraftTexts({ files, records, folder }) {
  const prefix = `${folder}/drafts/`;
  const [keys, names] = await Promise.all([records.keys(prefix), files.list(`${folder}/drafts`)]);
  const inRecords = new Set(keys.map((key) => key.slice(prefix.length)));
  const inFiles = new Set(names);

  const fitsRecord = (id, text) =>
    !records.areWrittenLate &&
    !inFiles.has(id) &&
    text.length <= RECORD_LENGTH &&
    (inRecords.has(id) || inRecords.size < RECORD_COUNT);

  async function removeRecord(id) {
    if (inRecords.has(id)) await records.remove(prefix + id);
    inRecords.delete(id);
  }

  return {
    ids: () => [...new Set([...inRecords, ...inFiles])],

    read: (id) => (inFiles.has(id) ? files.readText(prefix + id) : records.read(prefix + id)),

    async write(id, text) {
      if (fitsRecord(id, text)) {
        await records.write(prefix + id, text);
        inRecords.add(id);
      } else {
        await files.write(prefix + id, text);
        inFiles.add(id);
        await removeRecord(id);
      }
    },

    // The record goes first: beside a file it is the older of the two.
    async remove(id) {
      await removeRecord(id);
      if (inFiles.has(id)) await files.remove(prefix + id);
      inFiles.delete(id);
    },
  };
}
