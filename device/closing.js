/** Has a browser ask before its tab closes, whenever `isUnsafe()`. A phone cannot be asked. */
export const warnBeforeClosing = () => () => {};
