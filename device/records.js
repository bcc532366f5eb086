import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

/** Small texts, one key a record. Android cannot read back a row over 2 MB: use files for those. */
export const records = {
  /** A browser puts off writing them to disk for seconds, and loses them if it is killed. */
  areWrittenLate: Platform.OS === 'web',
  read: (key) => AsyncStorage.getItem(key),
  write: (key, text) => AsyncStorage.setItem(key, text),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
};
