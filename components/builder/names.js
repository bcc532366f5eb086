import { translate } from '../../functions/engine/index.js';
import { QUESTION_TYPES } from '../../questions/registry';
import { plainText } from '../../utils/markdown';

const CONTAINER_ICONS = { section: 'albums-outline', group: 'folder-outline', repeat: 'repeat' };

export const CONTAINER_KINDS = Object.keys(CONTAINER_ICONS);

export const iconOfKind = (kind) => CONTAINER_ICONS[kind] ?? QUESTION_TYPES[kind].icon;

export const nameOfField = (t, field) => t(`builder.fields.${field}`, { defaultValue: field });

/** The label of a node or a choice in the form's first language. */
export const labelIn = ({ languages }, { label }) =>
  plainText([{ text: translate(label, languages[0], languages) }]);

/** How a definition writes each kind of moment. */
export const EXAMPLES = {
  date: '2030-12-31',
  time: '18:30',
  datetime: '2030-12-31T18:30:00+07:00',
};

export const nameOfKind = (t, kind) => t(`questionTypes.${kind}.name`);

export const kindOptions = (t, kinds) =>
  kinds.map((value) => ({ value, label: nameOfKind(t, value) }));
