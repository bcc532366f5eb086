import { useMemo, useState } from 'react';
import { filterPeople, sortPeople } from '../../models/roster';
import { useMember } from '../session';

/** true, false or 'mixed', for a checkbox that stands for all the items. */
export function checkedOver(items, isChecked) {
  if (!items.some(isChecked)) return false;
  return items.every(isChecked) || 'mixed';
}

/** The people in view, and those chosen. A choice outlasts the search that found it. */
export function useMemberList({ people, surveys, reports, now }) {
  const self = useMember();
  const [filters, setFilters] = useState({ search: '', role: '', state: '', surveyId: '' });
  const [sort, setSort] = useState({ key: 'name', descending: false });
  const [chosenIds, setChosenIds] = useState(() => new Set());

  const rows = useMemo(
    () => sortPeople(filterPeople(people, filters, now), sort, { surveys, reports, now }),
    [people, filters, sort, surveys, reports, now],
  );

  function choose(some, isOn) {
    const ids = new Set(chosenIds);
    for (const { id } of some) ids[isOn ? 'add' : 'delete'](id);
    setChosenIds(ids);
  }

  const isChosen = ({ id }) => chosenIds.has(id);
  // "Everyone" leaves out the admin who is choosing.
  const others = rows.filter(({ id }) => id !== self.id);
  return {
    rows,
    filters,
    filter: (changes) => setFilters({ ...filters, ...changes }),
    sort,
    setSort,
    chosen: people.filter(isChosen),
    isChosen,
    choose,
    allChosen: checkedOver(others, isChosen),
    chooseAll: (isOn) => choose(isOn ? others : rows, isOn),
    clearChoice: () => setChosenIds(new Set()),
  };
}
