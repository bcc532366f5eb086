import { languageName } from '../../utils/languages';
import { nameOfField, nameOfKind } from '../builder/names';

const MOST_NAMED = 8;
const LOGIC_FIELDS = [
  ...['relevant', 'required', 'read_only', 'constraint', 'min', 'max', 'default', 'calculation'],
  ...['trigger', 'choice_filter', 'repeat_count', 'max_repeats'],
];
const TONES = { added: 'success', removed: 'danger' };

function headingOf({ kind, field }) {
  if (field === 'choices' || field === 'list') return 'choices';
  if (LOGIC_FIELDS.includes(field)) return 'logic';
  return kind === 'items' ? 'setting' : kind;
}

function valueInWords(t, { kind, field }, value) {
  if (kind === 'type') return nameOfKind(t, value);
  if (kind === 'repeat')
    return value ? t('changes.inRepeat', { key: value }) : t('changes.noRepeat');
  if (field === 'languages') return value.map(languageName).join(', ');
  if (value === true) return t('common.yes');
  return value === false ? '' : String(value ?? '');
}

function itemsInWords(t, change) {
  const named = (ids) =>
    ids.slice(0, MOST_NAMED).join(', ') + (ids.length > MOST_NAMED ? ', …' : '');
  const parts = ['added', 'removed', 'edited']
    .filter((part) => change[part].length)
    .map(
      (part) =>
        `${t(`changes.items.${part}`, { number: change[part].length })} ${named(change[part])}`,
    );
  return change.reordered ? [...parts, t('changes.items.reordered')] : parts;
}

/** A change of `diffForms` in words: `{ heading, tone, notes, from, to }`. */
export function describeChange(t, change) {
  const { kind, field, language, column, altersData } = change;
  const name = field && field !== 'choices' && nameOfField(t, field);
  const notes = [
    language ? `${name} (${languageName(language)})` : name,
    column && t('changes.column', { key: column }),
    ...(kind === 'items' ? itemsInWords(t, change) : []),
  ];
  return {
    heading: t(`changes.kinds.${headingOf(change)}`),
    tone: altersData ? 'warning' : (TONES[kind] ?? 'info'),
    notes: notes.filter(Boolean),
    from: valueInWords(t, change, change.from),
    to: valueInWords(t, change, change.to),
  };
}
