import { makeRecord, submitRecords } from '../../demo/submissions.js';

export const question = (type, key, fields) => ({ type, key, label: { en: key }, ...fields });

export const PLACE_FORM = {
  languages: ['en'],
  instance_name: '${name}',
  children: [question('text', 'name'), question('geopoint', 'house')],
};

export const MONITORED_FORM = {
  languages: ['en'],
  children: [question('monitoring', 'name'), question('geopoint', 'house')],
};

/** Launches a survey in an org of test/support/org.js, and gives its `{ org_id, survey_id }`. */
export const launchPlaces = async (org, form = PLACE_FORM, options) => ({
  org_id: org.org_id,
  survey_id: await org.launch(form, options),
});

/** Submits a response for each `{ name?, lat, lon }`. Without `lat` it has no place. */
export function submitPlaces(account, survey, places) {
  const fix = { accuracy_m: 5, altitude_m: null, time: new Date().toISOString() };
  const records = places.map(({ name = 'A house', ...place }) => {
    const answers = { name, ...('lat' in place && { house: { ...place, ...fix } }) };
    return makeRecord(account, { definition: PLACE_FORM, ...survey, answers, label: name });
  });
  return submitRecords(account, records);
}
