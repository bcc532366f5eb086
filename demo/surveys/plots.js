import { attachRegion } from '../region/attach.js';
import { HOUSES, valleyPmtiles } from '../region/valley.js';
import { makeRecord, submitRecords } from '../submissions.js';

const text = (en, th) => ({ en, th });

const definition = {
  languages: ['en', 'th'],
  instance_name: '${farm}',
  children: [
    { type: 'text', key: 'farm', required: true, label: text('Name of the farm', 'ชื่อฟาร์ม') },
    {
      type: 'geopoint',
      key: 'house',
      required: true,
      allow_placing: true,
      label: text('Where is the house?', 'บ้านอยู่ที่ใด'),
    },
    { type: 'map_area', key: 'plot', label: text('Boundary of the plot', 'ขอบเขตของแปลง') },
    {
      type: 'map_area',
      key: 'path',
      shape: 'line',
      label: text('Path to the water', 'เส้นทางไปแหล่งน้ำ'),
    },
  ],
};

async function afterLaunch({ admin, enumerator, org_id, survey_id }) {
  await attachRegion(admin, { org_id, survey_id, bytes: valleyPmtiles() });
  const fix = { altitude_m: 165, time: new Date().toISOString(), mocked: false, placed: false };
  const records = HOUSES.filter((_, index) => index % 5 === 0).map((place, index) => {
    const farm = `Farm ${index + 1}`;
    const answers = { farm, house: { ...place, ...fix, accuracy_m: 4 + (index % 9) } };
    return makeRecord(enumerator, { org_id, survey_id, definition, answers, label: farm });
  });
  await submitRecords(enumerator, records);
}

export default { title: 'Farm plots', definition, afterLaunch };
