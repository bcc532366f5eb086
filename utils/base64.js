export { fromByteArray as toBase64, toByteArray as fromBase64 } from 'base64-js';
