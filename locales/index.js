import { I18n } from 'i18n-js';
import en from './en';
import th from './th';

export const INTERFACE_LANGUAGES = [
  { code: 'en', name: 'English' },
  { code: 'th', name: 'ไทย' },
];

export const i18n = new I18n({}, { enableFallback: true });

for (const [code, areas] of Object.entries({ en, th })) {
  for (const strings of areas) i18n.store({ [code]: strings });
}
