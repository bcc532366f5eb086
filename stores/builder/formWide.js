// Edits that reach across a whole definition.
import { choiceAskers } from '../../functions/contract/formOutline.js';
import { withoutTextsIn } from '../../functions/contract/formTexts.js';
import { fileListName, lookupsIn } from '../../functions/engine/index.js';
import { withFields } from './formTree';

export const withLanguage = (definition, code) => ({
  ...definition,
  languages: [...new Set([...definition.languages, code])],
});

/** A missing translation falls back to the first language. */
export const withFirstLanguage = (definition, code) => ({
  ...definition,
  languages: [...new Set([code, ...definition.languages])],
});

export const withoutLanguage = (definition, code) => ({
  ...withoutTextsIn(definition, [code]),
  languages: definition.languages.filter((language) => language !== code),
});

export function withoutImage(definition, id) {
  const strip = (field, value) => (field === 'image_key' && value === id ? undefined : value);
  return JSON.parse(JSON.stringify(definition, strip));
}

/** Sets a shared list, or removes it if `choices` is null. */
export const withList = (definition, name, choices) =>
  withFields(definition, { lists: withFields(definition.lists, { [name]: choices }) });

/** The keys of the questions that use each shared list, by its name. */
export function listUsers(definition) {
  const users = new Map(Object.keys(definition.lists ?? {}).map((name) => [name, []]));
  for (const { key, asker } of choiceAskers(definition)) users.get(asker.list)?.push(key);
  function addLookups(item) {
    for (const { name } of lookupsIn(item))
      (users.get(fileListName(name)) ?? users.get(name))?.push(item.key);
    item.children?.forEach(addLookups);
  }
  addLookups(definition);
  return users;
}
