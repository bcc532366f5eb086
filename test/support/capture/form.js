const LABELS = {
  image: 'The house',
  audio: 'Their story',
  video: 'The well',
  signature: 'Consent',
  barcode: 'Card',
};

/** One question of each capture type, a page each, with the type as its key. */
export const CAPTURE_FORM = {
  languages: ['en'],
  children: Object.entries(LABELS).map(([type, en]) => ({ type, key: type, label: { en } })),
};
