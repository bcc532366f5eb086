import { createStore } from 'zustand/vanilla';
import { AppError } from '../../utils/AppError.js';
import { layOut } from './layout.js';
import { tally } from './outline.js';
import { isRoster, listPages, pageAfter, pageAt, pageBefore, pathOf, REVIEW } from './pages.js';

const AT_REVIEW = 'review';
let storeCount = 0;

const positionOf = (page) => (page === REVIEW ? AT_REVIEW : pathOf(page));

/**
 * The store of one open interview. The engine's `interview` holds the answers, and `revision`
 * changes whenever they do. `save({ language, position })` stores the draft: after every change
 * once there is an answer to keep, and from the start if `isStored`.
 */
export function createFill({ definition, interview, language, position, isStored = false, save }) {
  const { steps, order, items } = layOut(definition);
  const pending = new Set();

  function locate(wanted) {
    const pages = listPages(interview, steps);
    return { pages, page: wanted === AT_REVIEW ? REVIEW : pageAt(pages, order, wanted ?? []) };
  }

  return createStore((set, get) => {
    /** Resolves to whether the draft was stored with the changes. */
    async function commit(changes) {
      set({ ...changes, revision: get().revision + 1 });
      const { isStored, edits, language, page } = get();
      if (!isStored) return true;
      try {
        await save({ language, position: positionOf(page) });
        set({ saveError: null, isUnsaved: get().edits !== edits });
        return true;
      } catch (saveError) {
        set({ saveError });
        return false;
      }
    }

    const edited = () => ({ isStored: true, isUnsaved: true, edits: get().edits + 1 });
    const here = () => locate(positionOf(get().page));
    const turnTo = (place) =>
      commit({
        ...place,
        refusals: 0,
        answering: null,
        dialog: null,
        hasReviewed: get().hasReviewed || get().page === REVIEW,
      });
    const settled = () => Promise.allSettled(pending);

    return {
      id: ++storeCount,
      definition,
      interview,
      language,
      ...locate(position),
      revision: 0,
      /** How often Next was refused on this page. */
      refusals: 0,
      /** The question that the last keystroke on this page went to. */
      answering: null,
      hasReviewed: false,
      dialog: null,
      isStored,
      edits: 0,
      isUnsaved: false,
      saveError: null,

      itemAt: (path) => ({ ...items.get(path.at(-1)), scope: path.slice(0, -1) }),

      answer(path, raw) {
        const answering = path.join('/');
        interview.answer(path, raw, { amends: answering === get().answering });
        return commit({ answering, ...edited() });
      },

      /** For what the app finds out by itself, which alone makes no draft. */
      record(path, value) {
        interview.answer(path, value);
        return commit({});
      },

      /** Takes note of work that will end in an answer, such as storing a recording. */
      awaitAnswer(work) {
        pending.add(work);
        Promise.allSettled([work]).then(() => pending.delete(work));
      },

      next() {
        const { pages, page } = here();
        const checked = isRoster(page) ? listPages(interview, [page.step], page.scope) : [page];
        const { missing, invalid } = tally(interview, checked);
        if (missing || invalid) set({ pages, page, refusals: get().refusals + 1 });
        else turnTo({ pages, page: page === REVIEW ? page : pageAfter(pages, page) });
      },

      back() {
        const { pages, page } = here();
        turnTo({ pages, page: pageBefore(pages, page) ?? page });
      },

      goTo: (path) => turnTo(locate(path)),
      goToReview: () => turnTo(locate(AT_REVIEW)),
      openDialog: (dialog) => set({ ...here(), dialog }),
      closeDialog: () => set({ dialog: null }),

      addInstance(path) {
        if (!interview.canAdd(path)) return;
        interview.addInstance(path);
        const { pages, page } = locate([...path, interview.countAt(path) - 1]);
        const roster = pageAt(pages, order, path);
        turnTo({ pages, page: page.roster === roster ? page : roster, ...edited() });
      },

      async removeInstance(path) {
        await settled();
        interview.removeInstance(path);
        return commit({ ...here(), ...edited() });
      },

      setLanguage(chosen) {
        interview.setLanguage(chosen);
        commit({ language: chosen });
      },

      async saveNow() {
        await settled();
        return commit(edited());
      },

      /** Resolves to the finished answers, or to undefined with the review showing what is wrong. */
      async finish() {
        await settled();
        const { answers, errors } = interview.finalize();
        // Only Finalize measures the answers exactly, so the review cannot list this error.
        if (errors && !interview.errors().length)
          throw new AppError('record_too_large', errors[0].params);
        if (!answers) await get().goToReview();
        return answers;
      },
    };
  });
}
