// A page is `{ step, scope, roster, size }`: a step of the layout in the repeat instance `scope`,
// such as ['people', 2], with `size` shown questions.
//
// A repeat has an overview page. If the enumerator adds its instances, the overview is their
// `roster`: Next and Back stop at it, and an instance is opened from it and leads back to it. If
// the form sets their number, Next and Back go through the instances and pass the overview by,
// unless it has an `error` about that number.

export const REVIEW = { step: { key: null, containers: [] }, scope: [] };

const isCounted = ({ repeat }) => (repeat?.repeat_count ?? '') !== '';
const isPassedBy = ({ step, error }) => isCounted(step) && !error;

export const pathOf = ({ scope, step }) => [...scope, step.key];

/** The questions that a page shows now, each `{ question, containers, scope, path }`. */
export function shownItems(interview, { step, scope }, limit = Infinity) {
  const shown = [];
  for (const { question, containers } of step.items ?? []) {
    if (shown.length >= limit) break;
    const path = [...scope, question.key];
    if (interview.isShown(path)) shown.push({ question, containers, scope, path });
  }
  return shown;
}

/** The pages that the answers so far lead through, in form order. */
export function listPages(interview, steps, scope = [], roster = null, pages = []) {
  for (const step of steps) {
    const page = { step, scope, roster, size: 0 };
    if (step.items) {
      for (const { question } of step.items) {
        if (interview.isShown([...scope, question.key])) page.size += 1;
      }
      if (page.size) pages.push(page);
    } else if (interview.isShown(pathOf(page))) {
      listRepeat(interview, page, pages);
    }
  }
  return pages;
}

function listRepeat(interview, overview, pages) {
  const { step, roster } = overview;
  const path = pathOf(overview);
  const count = interview.countAt(path);
  overview.error = interview.errorAt(path);
  pages.push(overview);
  for (let index = 0; index < count; index += 1) {
    listPages(interview, step.steps, [...path, index], isCounted(step) ? roster : overview, pages);
  }
  if (isPassedBy(overview) && pages.at(-1) === overview) pages.pop();
}

export const pagesOfInstance = (interview, overview, index) =>
  listPages(interview, overview.step.steps, [...pathOf(overview), index]);

export const isRoster = ({ step }) => Boolean(step.repeat) && !isCounted(step);

function compare(order, path, other) {
  const rank = (part) => (typeof part === 'number' ? part : order.get(part));
  for (let at = 0; at < Math.min(path.length, other.length); at += 1) {
    const difference = rank(path[at]) - rank(other[at]);
    if (difference) return difference;
  }
  return path.length - other.length;
}

/** The page that holds a path. If that is hidden, the first page after it. */
export const pageAt = (pages, order, path) =>
  pages.find((page) => compare(order, pathOf(page), path) >= 0) ?? REVIEW;

const isStopBeside = (page) => (other) =>
  other.roster === (page.roster ?? null) && !isPassedBy(other);

const pagesBefore = (pages, page) =>
  page === REVIEW ? pages : pages.slice(0, pages.indexOf(page));

export const pageAfter = (pages, page) =>
  pages.slice(pages.indexOf(page) + 1).find(isStopBeside(page)) ?? page.roster ?? REVIEW;

/** Null on the first page. */
export const pageBefore = (pages, page) =>
  pagesBefore(pages, page).findLast(isStopBeside(page)) ?? page.roster ?? null;

/** How many shown questions are behind the page, with a roster's own, and how many in all. */
export function progressAt(pages, page) {
  const count = (some) => some.reduce((sum, { size }) => sum + size, 0);
  const path = pathOf(page);
  const isInside = ({ scope }) => path.every((part, at) => scope[at] === part);
  const inside = isRoster(page) ? pages.filter(isInside) : [];
  return { passed: count(pagesBefore(pages, page)) + count(inside), total: count(pages) };
}
