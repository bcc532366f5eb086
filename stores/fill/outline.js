import { locateContainers } from './layout.js';
import { pathOf, shownItems } from './pages.js';

/** How many of the pages' questions are `answered`, required but `missing`, and `invalid`. */
export function tally(interview, pages) {
  const counts = { answered: 0, missing: 0, invalid: pages.filter(({ error }) => error).length };
  for (const { path } of pages.flatMap((page) => shownItems(interview, page))) {
    const error = interview.errorAt(path);
    if (error) counts[error.code === 'required' ? 'missing' : 'invalid'] += 1;
    else if (interview.valueAt(path) !== null) counts.answered += 1;
  }
  return counts;
}

// What a page is listed under: its sections and labelled groups, down to its outermost repeat.
function headingsOf(interview, page) {
  const { containers, repeat } = page.step;
  const headings = locateContainers(repeat ? [...containers, repeat] : containers, page.scope)
    .filter(({ container, path }) => path.length === 1 && (container.label || container.repeat))
    .map(({ path }) => path);
  return headings.length ? headings : [shownItems(interview, page)[0].path];
}

/** The jump list: `{ path, depth, pages, start }` for each heading and each question under none. */
export function outlineOf(interview, pages) {
  const entries = new Map();
  for (const page of pages) {
    headingsOf(interview, page).forEach((path, depth) => {
      const [key] = path;
      if (!entries.has(key)) entries.set(key, { key, path, depth, pages: [], start: pathOf(page) });
      entries.get(key).pages.push(page);
    });
  }
  return [...entries.values()];
}
