import { records } from '../device/records';

/** A record of which the device has one, and which the user can make again if it is damaged. */
export const singleRecord = (key, format) => ({
  async read() {
    const text = await records.read(key);
    try {
      return format.parse(text);
    } catch (error) {
      if (error.code !== 'damaged_record') throw error;
      console.error(`The ${key} record is damaged, so the app starts without it.`, error);
      return null;
    }
  },
  write: (record) => records.write(key, format.stringify(record)),
  remove: () => records.remove(key),
});
