import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { hashFile as hashWith } from '../functions/contract/fileHash.js';

// Hermes has no Web Crypto.
export const hashFile = (file) =>
  hashWith(file, (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes));
