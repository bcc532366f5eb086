/** Gathers errors and warnings, each `{ sheet, row, key, params }`, where `key` names its words. */
export function createFindings() {
  const errors = [];
  const warnings = [];
  const warned = new Set();
  const finding = ({ sheet, number }, key, params = {}) => ({ sheet, row: number, key, params });

  return {
    errors,
    warnings,
    error: (row, code, params) => void errors.push(finding(row, `import.errors.${code}`, params)),

    /** The same warning is given once, at its first row. */
    warn(row, code, params) {
      const identity = JSON.stringify([code, params]);
      if (!warned.has(identity)) warnings.push(finding(row, `import.warnings.${code}`, params));
      warned.add(identity);
    },

    fromEngine: (list, row, { code, params }, column) =>
      list.push({ ...finding(row, `engine.${code}`, params), column }),
  };
}

/** "row N: reason", then where to look. */
export function describeFinding({ sheet, row, column, key, params }, t) {
  const place = column
    ? t('import.sheetAndColumn', { sheet, column })
    : t('import.sheet', { sheet });
  return t('import.finding', { row, reason: t(key, params), place });
}
