import { isValidKey } from '../../functions/engine/index.js';
import { AppError } from '../../utils/AppError';

export const CHOICE_FIELDS = ['value', 'label', 'image_key'];

export function filterColumnsOf(choices) {
  const fields = new Set(choices.flatMap(Object.keys));
  return [...fields].filter((field) => !CHOICE_FIELDS.includes(field));
}

/** The name, if it can be that of a new list or filter column. */
export function requireNewName(name, taken) {
  if (!isValidKey(name)) throw new AppError('invalid_key');
  if (taken.includes(name)) throw new AppError('key_taken');
  return name;
}
