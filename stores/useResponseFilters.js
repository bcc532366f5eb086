import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { dayRange, isDay } from '../utils/dayRange';

const NO_FILTERS = { from: undefined, to: undefined, enumerator: undefined, version: undefined };

/**
 * The filters on a survey's responses, which live in the route's params and so in the URL.
 * `selection` is what `responsesIn` takes, and changes only when they do.
 */
export function useResponseFilters({ org_id, id: survey_id, current_version }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const [from, to] = [params.from, params.to].map((day) => (isDay(day) ? day : undefined));
  const enumerator = params.enumerator || undefined;
  const isVersion = /^[1-9]\d*$/.test(params.version) && params.version <= current_version;
  const version = isVersion ? Number(params.version) : undefined;

  const selection = useMemo(
    () => ({
      org_id,
      survey_id,
      ...(enumerator && { member_id: enumerator }),
      ...(version && { version }),
      ...dayRange({ from, to }),
    }),
    [org_id, survey_id, enumerator, version, from, to],
  );

  return {
    filters: { from, to, enumerator, version },
    isFiltered: Boolean(from || to || enumerator || version),
    selection,
    change: (changes) => navigation.setParams(changes),
    clear: () => navigation.setParams(NO_FILTERS),
  };
}
