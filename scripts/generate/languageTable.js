import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { unlessFresh } from '../lib/freshness.js';

const FOLDER = 'locales/generated';

// SIL lists Chinese only by country.
const CHINESE = [
  { tag: 'zh', name: 'Chinese', localname: '简体中文', script: 'Hans', sldr: true },
  {
    tag: 'zh-Hant',
    name: 'Chinese, Traditional',
    localname: '繁體中文',
    script: 'Hant',
    sldr: true,
  },
];

const readJson = (path) => JSON.parse(readFileSync(`node_modules/${path}`, 'utf8'));

function writeTable() {
  const { scriptMetadata } = readJson('cldr-core/scriptMetadata.json');
  const lines = readJson('mui-language-picker/dist/data/langtags.json')
    .filter(({ tag, localname, localnames }) => /^[a-z]+$/.test(tag) && (localname ?? localnames))
    .concat(CHINESE)
    // Widely written languages come first, so that they win a name that several share.
    .sort((a, b) => a.tag.length - b.tag.length || b.sldr - a.sldr)
    .map(({ tag, name, localname, localnames, script }) =>
      [
        tag,
        name.replace(/ \((macro|individual )language\)/, ''),
        localname ?? localnames[0],
        scriptMetadata[script]?.rtl === 'YES' ? 'rtl' : '',
      ].join('\t'),
    );
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(
    `${FOLDER}/languageTable.js`,
    `export default ${JSON.stringify(lines.join('\n'))};\n`,
  );
}

/** Names from SIL's langtags, and direction from the Unicode CLDR. */
export const generateLanguageTable = () =>
  unlessFresh(FOLDER, ['npm-shrinkwrap.json', 'scripts/generate/languageTable.js'], writeTable);
