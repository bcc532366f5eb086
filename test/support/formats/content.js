// What the samples hold. The frozen ones cannot follow a change here, so only ever add to it.
const ask = (type, key, more) => ({ type, key, label: { en: key }, ...more });

export const formWith = (image_key, ...extra) => ({
  languages: ['en'],
  children: [
    ask('monitoring', 'well', { baseline: true }),
    ask('integer', 'taps'),
    ask('image', 'photo'),
    ask('image_choice', 'pump', { choices: [{ value: 'hand', label: { en: 'Hand' }, image_key }] }),
    ask('group', 'users', { repeat: true, children: [ask('decimal', 'litres')] }),
    ...extra,
  ],
});

export const DRAFTED_QUESTION = ask('date', 'repaired');

export const BYTES = {
  choiceImage: Buffer.from('a hand pump'),
  tile: Buffer.from('a tile'),
  upload: Buffer.from('a file that was cut halfway'),
};

export const photoOf = (well) => Buffer.from(`a photo of ${well}`);

export const LANGUAGE = { code: 'lo', name: 'ລາວ', rtl: false, strings: { 'common.next': 'ຕໍ່ໄປ' } };
