import { buildSync } from 'esbuild';
import { ANSWERS } from '../../../functions/engine/messages.js';
import dashboardRoutes from '../../../navigation/routes/dashboard.js';

// Each main entry point, then its workers, which nothing imports.
const APP = ['App.js', 'utils/xlsform/importWorker.js'];
const SERVER = ['functions/index.js', 'functions/exports/writerThread.js'];
const STAFF_FUNCTIONS = ['exports', 'surveys', 'translations'].map((name) => `./${name}/index.js`);
const STAFF_SCREENS = dashboardRoutes
  .filter(({ access }) => !access.includes('enumerator'))
  .map(({ name }) => `*/screens/dashboard/${name}`);
const NOT_CODE = ['*.json', '*.png', '*.html', './locales/generated/*', './map/generated/*'];

/** All the code that the entry points reach, on a phone and on the web, with none that is dead. */
const reachedFrom = (entryPoints, leftOut = []) =>
  ['.native.js', '.web.js']
    .flatMap(
      (twin) =>
        buildSync({
          entryPoints,
          bundle: true,
          write: false,
          outdir: 'unwritten',
          format: 'esm',
          packages: 'external',
          external: [...NOT_CODE, ...leftOut],
          loader: { '.js': 'jsx' },
          resolveExtensions: [twin, '.js'],
        }).outputFiles,
    )
    .map(({ text }) => text)
    .join('\n');

const found = (code, pattern) => [
  ...new Set(Array.from(code.matchAll(pattern), ([, text]) => text)),
];

/** The key that code names: a plural's, without its form. */
export const stemOf = (key) => key.replace(/\.(zero|one|other)$/, '');

/**
 * Tells whether the code can ask for a key: it spells the key out, or has a template such as
 * `roles.${role}` and, somewhere, the word that fills it.
 */
function askingIn(code) {
  const texts = new Set(found(code, /"([\w.-]+)"/g));
  const words = new Set([...texts, ...found(code, /\b(\w+)(?=[:,(\]\n])/g)]);
  const templates = found(code, /`([a-z][\w.]*[._]z?\$\{[^`]+)`/g)
    .map((template) => template.split(/\$\{[^}]*\}/))
    .filter((parts) => /^[\w.]+$/.test(parts.join('')))
    .map((parts) => new RegExp(`^${parts.join('([\\w-]+)').replaceAll('.', '\\.')}$`));
  const isBuilt = (text) =>
    templates.some((template) =>
      template
        .exec(text)
        ?.slice(1)
        .every((word) => words.has(word) || isBuilt(word)),
    );
  return (key) => texts.has(stemOf(key)) || isBuilt(stemOf(key));
}

// The catalogues name every code, so only the code around them shows which are raised.
const CATALOGUES = ['*/refusals/index.js', '*/messages.js'];
const everything = reachedFrom([...APP, ...SERVER], CATALOGUES);
const forEnumerators = askingIn(
  reachedFrom([APP[0], SERVER[0]], [...CATALOGUES, ...STAFF_SCREENS, ...STAFF_FUNCTIONS]),
);

export const isUsed = askingIn(everything);

/** A device holds the whole engine, but shows only its messages about answers. */
export const isForEnumerators = (key) =>
  key.startsWith('engine.') ? key.split('.')[1] in ANSWERS : forEnumerators(key);

/** Whatever the pattern's first group matches, anywhere in the app or the server. */
export const inCode = (pattern) => found(everything, pattern);
