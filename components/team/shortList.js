export const NAMED_AT_MOST = 3;

/** "A, B, C and 4 more" */
export function shortList(names, t, most = NAMED_AT_MOST) {
  const named = names.slice(0, most).join(', ');
  return names.length > most ? t('team.andMore', { named, more: names.length - most }) : named;
}
