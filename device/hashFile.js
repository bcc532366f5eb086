export { hashFile } from '../functions/contract/fileHash.js';
