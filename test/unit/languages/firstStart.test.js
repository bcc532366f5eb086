function startWith(languageTags) {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({
    getLocales: () => languageTags.map((languageTag) => ({ languageTag })),
  }));
  jest.doMock('../../../models/deviceSettings', () => ({ settingsRecord: { write() {} } }));
  return require('../../../stores/settings');
}

test.each([
  [['th-TH', 'en-US'], 'th', 'ltr'],
  [['ar-SA-u-nu-arab'], 'ar', 'rtl'],
  [['wo-SN', 'fr-SN'], 'fr', 'ltr'],
  [['de-DE'], 'en', 'ltr'],
])('a device set to %j starts in %s', (tags, ui_lang, direction) => {
  expect(startWith(tags).useSettings.getState()).toMatchObject({ ui_lang, direction });
});

test("the device's language is taken up when the org adds it, until the user picks another", async () => {
  const { getTranslator, offerOrgLanguages, changeSettings } = startWith(['zh-Hant-TW']);
  offerOrgLanguages([
    { code: 'zh', strings: { 'menu.settings': '设置' } },
    { code: 'zh-Hant', strings: { 'menu.settings': '設定' } },
  ]);
  expect(getTranslator().t('menu.settings')).toBe('設定');
  await changeSettings({ ui_lang: 'sw' });
  expect(getTranslator().t('menu.settings')).toBe('Mipangilio');
});
