const MOST_STEPS = 200;

const stepOf = ({ draft, selected }) => ({ draft, selected });

/** Undo and redo for a store with `draft`, `selected`, `past` and `future`. */
export function draftHistory({ getState, setState }) {
  let openRun;

  function travel(from, to) {
    const state = getState();
    openRun = undefined;
    if (state[from].length === 0) return;
    setState({
      ...state[from].at(-1),
      [from]: state[from].slice(0, -1),
      [to]: [...state[to], stepOf(state)],
    });
  }

  return {
    /** Changes in a row that name the same `run`, such as keystrokes in a field, are one step. */
    commit(changes, run) {
      const state = getState();
      const continues = run && run === openRun;
      const past = continues ? state.past : [...state.past.slice(1 - MOST_STEPS), stepOf(state)];
      openRun = run;
      setState({ ...changes, past, future: [] });
    },

    /** The draft and selection from before that run began. */
    startOf: (run) => (run === openRun ? getState().past.at(-1) : stepOf(getState())),

    endRun() {
      openRun = undefined;
    },

    undo: () => travel('past', 'future'),
    redo: () => travel('future', 'past'),

    /** After a publish, the steps that led to it build on the new version too. */
    rebase(from, base_version) {
      const moved = (draft) => (draft.base_version === from ? { ...draft, base_version } : draft);
      const allMoved = (steps) => steps.map((step) => ({ ...step, draft: moved(step.draft) }));
      openRun = undefined;
      setState(({ draft, past, future }) => ({
        draft: moved(draft),
        past: allMoved(past),
        future: allMoved(future),
      }));
    },
  };
}
