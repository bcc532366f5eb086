import { LIMITS } from '../engine/limits.js';
import { Refusal } from './refusals/index.js';

/** The parent is the submission for an answer's file, and the survey for any other. */
export const mediaKey = (parentId, id) => `${parentId}/${id}`;

export function splitMediaKey(key) {
  const [parent_id, id] = key.split('/');
  return { parent_id, id };
}

// A call and its reply travel as JSON in a header, which leaves each body to the file's bytes.
// Every call then has the same URL, so a browser asks for CORS leave once and not for each file.
export const CALL_HEADER = 'X-Media-Call';
export const REPLY_HEADER = 'X-Media-Reply';
export const toHeader = (data) => encodeURI(JSON.stringify(data));
export const fromHeader = (text) => JSON.parse(decodeURI(text));

export const PLAIN_BYTES = 'application/octet-stream';

export const isPicture = (mime) => /^image\/(jpeg|png|webp|gif)$/.test(mime);

const isRecording = (mime) => /^(audio|video)\/(mp4|webm|ogg|mpeg|wav|quicktime)$/.test(mime);

/** The sender names a file's type. As HTML or SVG it could run scripts in the reader's session. */
export const harmlessMime = (mime) => (isPicture(mime) || isRecording(mime) ? mime : PLAIN_BYTES);

export function requireFileSize(bytes) {
  if (bytes > LIMITS.fileBytes)
    throw new Refusal('file_too_large', { limit: LIMITS.fileBytes / 1e6 });
}
