import { singleRecord } from './singleRecord';
import { storedFormat } from './storedFormat';

/** `{ ui_lang, form_lang }`. A form language of null follows the interface. */
export const settingsRecord = singleRecord('settings', storedFormat(1));
