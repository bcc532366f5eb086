import { ask, choice, text } from '../bilingual.js';
import { uploadFile } from '../media.js';
import { roofPicture } from '../roofPictures.js';

const section = (key, en, th, children) => ask('section', key, en, th, { children });

const recorded = [
  ask('start', 'start', 'Started', 'เวลาเริ่ม'),
  ask('end', 'end', 'Ended', 'เวลาสิ้นสุด'),
  ask('today', 'today', 'Day of the visit', 'วันที่เยี่ยม'),
  ask('deviceid', 'device', 'Device', 'อุปกรณ์'),
  ask('username', 'visitor', 'Visitor', 'ผู้เยี่ยม'),
  ask('start-geopoint', 'start_point', 'Where the visit began', 'ตำแหน่งที่เริ่มเยี่ยม'),
  ask('hidden', 'round', 'Round', 'รอบ', { default: 'baseline' }),
];

const farmer = section('farmer', 'Farmer', 'เกษตรกร', [
  ask('note', 'about', 'This form shows **every** type.', 'แบบฟอร์มนี้มีคำถาม**ทุก**ประเภท'),
  ask('acknowledge', 'consent', 'The farmer agrees to take part', 'เกษตรกรยินยอมเข้าร่วม', {
    required: true,
    guidance_hint: text('They may stop at any time.', 'ผู้ตอบขอหยุดได้ทุกเมื่อ'),
  }),
  ask('monitoring', 'farm', 'Name of the farm', 'ชื่อฟาร์ม', { required: true }),
  ask('text', 'name', 'Name of the farmer', 'ชื่อเกษตรกร', { required: true }),
  ask('date', 'born', 'When was ${name} born?', '${name} เกิดวันที่เท่าใด', {
    constraint: '. <= today()',
    constraint_msg: text('That day is still to come.', 'วันดังกล่าวยังมาไม่ถึง'),
  }),
  ask('group', 'contact', 'Contact', 'การติดต่อ', {
    one_page: true,
    children: [
      ask('phone', 'phone', 'Phone number', 'หมายเลขโทรศัพท์'),
      ask('email', 'email', 'Email address', 'ที่อยู่อีเมล'),
      ask('time', 'call_at', 'Best time to call', 'เวลาที่สะดวกให้โทร'),
    ],
  }),
]);

const farming = section('farming', 'Farming', 'การเพาะปลูก', [
  ask('dropdown', 'province', 'Province', 'จังหวัด', {
    default: '${last-saved#province}',
    choices: [choice('nan', 'Nan', 'น่าน'), choice('loei', 'Loei', 'เลย')],
  }),
  ask('dropdown', 'district', 'District', 'อำเภอ', {
    list: 'districts',
    choice_filter: 'province = ${province}',
    appearance: 'minimal',
  }),
  ask('decimal', 'rai', 'Size of the farm in rai', 'ขนาดของฟาร์ม (ไร่)', { min: 0 }),
  ask('calculate', 'hectares', 'Hectares', 'เฮกตาร์', { calculation: 'round(${rai} * 0.16, 2)' }),
  ask('integer', 'workers', 'How many people work here?', 'มีคนทำงานที่นี่กี่คน', {
    min: 0,
    hint: text('Count the family too.', 'นับสมาชิกในครอบครัวด้วย'),
  }),
  ask('multi', 'crops', 'Which crops are grown?', 'ปลูกพืชอะไรบ้าง', { list: 'crops' }),
  ask('rank', 'best_paid', 'Which pays best?', 'พืชใดให้รายได้ดีที่สุด', { list: 'crops' }),
  ask('table', 'harvest', 'Last year’s harvest', 'ผลผลิตปีที่แล้ว', {
    rows: [
      { key: 'wet', label: text('Wet season', 'ฤดูฝน') },
      { key: 'dry', label: text('Dry season', 'ฤดูแล้ง') },
    ],
    columns: [
      ask('integer', 'sacks', 'Sacks', 'กระสอบ', { min: 0 }),
      ask('decimal', 'price', 'Baht a kilo', 'บาทต่อกิโล', { min: 0 }),
    ],
  }),
  ask('scale', 'rating', 'How good was the year?', 'ปีที่ผ่านมาดีเพียงใด', { min: 1, max: 5 }),
]);

const evidence = (roofs) =>
  section('evidence', 'On site', 'ในพื้นที่', [
    ask('image_choice', 'roof', 'Roof of the barn', 'หลังคายุ้งฉาง', { choices: roofs }),
    ask('geopoint', 'gate', 'Location of the gate', 'ตำแหน่งประตูทางเข้า'),
    ask('map_area', 'field', 'The largest field', 'แปลงที่ใหญ่ที่สุด'),
    ask('image', 'photo', 'Photo of the crop', 'ภาพถ่ายพืชผล'),
    ask('audio', 'story', 'The year in the farmer’s words', 'คำบอกเล่าของเกษตรกร'),
    ask('video', 'pump', 'The pump at work', 'เครื่องสูบน้ำขณะทำงาน'),
    ask('barcode', 'seed_bag', 'Code on the seed bag', 'รหัสบนถุงเมล็ดพันธุ์'),
    ask('datetime', 'next_visit', 'Next visit', 'การเยี่ยมครั้งถัดไป'),
    ask('signature', 'signed', 'Signature of the farmer', 'ลายมือชื่อเกษตรกร'),
  ]);

const lists = {
  crops: [
    choice('rice', 'Rice', 'ข้าว'),
    choice('maize', 'Maize', 'ข้าวโพด'),
    choice('cassava', 'Cassava', 'มันสำปะหลัง'),
  ],
  districts: [
    choice('pua', 'Pua', 'ปัว', { province: 'nan' }),
    choice('wiang_sa', 'Wiang Sa', 'เวียงสา', { province: 'nan' }),
    choice('na_noi', 'Na Noi', 'นาน้อย', { province: 'nan' }),
    choice('dan_sai', 'Dan Sai', 'ด่านซ้าย', { province: 'loei' }),
    choice('chiang_khan', 'Chiang Khan', 'เชียงคาน', { province: 'loei' }),
  ],
};

const ROOFS = [
  choice('thatch', 'Thatch', 'หญ้าคา'),
  choice('metal', 'Metal', 'สังกะสี'),
  choice('tile', 'Tile', 'กระเบื้อง'),
  choice('concrete', 'Concrete', 'คอนกรีต'),
];

async function definition({ author, ...survey }) {
  const roofs = [];
  for (const roof of ROOFS) {
    const picture = { kind: 'choice_image', bytes: roofPicture(roof.value), mime: 'image/png' };
    roofs.push({ ...roof, image_key: (await uploadFile(author, { ...survey, ...picture })).id });
  }
  return {
    languages: ['en', 'th'],
    instance_name: '${farm}',
    lists,
    children: [farmer, farming, evidence(roofs), ...recorded],
  };
}

export default { title: 'Every question type', definition };
