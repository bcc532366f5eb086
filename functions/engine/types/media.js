import { isText } from '../json.js';
import { WRONG_KIND } from './values.js';

export const media = {
  isMedia: true,
  parse({ id, mime, bytes, sha256 }) {
    const isFile = [id, mime, sha256].every(isText) && Number.isInteger(bytes) && bytes >= 0;
    return isFile ? { id, mime, bytes, sha256 } : WRONG_KIND;
  },
  toText: ({ id }) => id,
};
