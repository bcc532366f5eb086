import { useDeferredValue, useMemo, useState } from 'react';
import { labelOf } from '../../questions/choices';
import { createChoiceSearch } from '../../utils/choiceSearch';

const BATCH = 25;

/** The positions of the first choices that match a query. Only they reach the list. */
export function useChoiceMatches({ choices, language, languages, fillText }, isOpen, query) {
  const [extended, setExtended] = useState(null);
  const limit = extended?.query === query ? extended.limit : BATCH;
  // The labels are read once the open list has been drawn, and before the first key.
  const isInUse = useDeferredValue(isOpen);

  const search = useMemo(
    () =>
      isInUse &&
      createChoiceSearch(
        choices.map((choice) => labelOf(choice, { language, languages, fillText })),
      ),
    [isInUse, choices, language, languages, fillText],
  );
  const matches = useMemo(
    () => (search && query.trim() ? search(query, limit) : [...choices.slice(0, limit).keys()]),
    [search, choices, query, limit],
  );

  const showMore = () => matches.length === limit && setExtended({ query, limit: limit + BATCH });
  return { matches, showMore };
}
