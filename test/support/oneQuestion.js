export const ONE_QUESTION = {
  languages: ['en'],
  children: [{ type: 'text', key: 'village', label: { en: 'Village' } }],
};
