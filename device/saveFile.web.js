const DOWNLOAD_START_MS = 60_000;

export async function saveFile({ name, mime, parts }) {
  const blobs = [];
  for await (const part of parts) blobs.push(new Blob([part]));
  const href = URL.createObjectURL(new Blob(blobs, { type: mime }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
