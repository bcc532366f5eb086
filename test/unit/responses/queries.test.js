import {
  exportWithId,
  historyOf,
  responsesIn,
  responsesToExport,
} from '../../../functions/contract/queries/responses.js';
import { isIndexed } from '../../support/indexes.js';

const survey = { org_id: 'o', survey_id: 's' };
const DATES = [{ since: 1 }, { before: 2 }];

const combinations = (filters, always) =>
  filters.reduce((all, one) => all.flatMap((some) => [some, { ...some, ...one }]), [always]);

test('every query has its index, under every combination of filters', () => {
  const queries = [
    ...combinations([{ member_id: 'm' }, { version: 1 }, ...DATES], survey).map(responsesIn),
    ...combinations(DATES, { ...survey, from_version: 1, to_version: 2 }).map(responsesToExport),
    responsesIn({ ...survey, entity_id: 'e' }),
    historyOf('o', 'id'),
    exportWithId('o', 'id'),
  ];
  expect(queries.filter((query) => !isIndexed(query))).toEqual([]);
});
