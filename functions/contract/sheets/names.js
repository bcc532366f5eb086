const SHEET_NAME_LENGTH = 31;
// Excel keeps History for itself, and Windows cannot unpack a file that is named after a device.
const RESERVED = /^(history|con|prn|aux|nul|com\d|lpt\d)$/i;

/** Gives each wish its own name, by adding _2, _3 and so on to one that is taken. */
export function uniqueNamer({ maxLength = Infinity, fold = (name) => name } = {}) {
  const taken = new Set();
  return (wish) => {
    for (let count = 1; ; count += 1) {
      const ending = count === 1 ? '' : `_${count}`;
      const name = wish.slice(0, maxLength - ending.length) + ending;
      if (!taken.has(fold(name))) {
        taken.add(fold(name));
        return name;
      }
    }
  };
}

/** The same for names that serve both as a sheet of a workbook and as a file in a ZIP. */
export function sheetNamer() {
  const unique = uniqueNamer({ maxLength: SHEET_NAME_LENGTH, fold: (name) => name.toLowerCase() });
  return (key) => unique(key.replace(/[\\/:*?"'<>|[\].]/g, '_').replace(RESERVED, '$&_'));
}
