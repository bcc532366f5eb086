import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

/** Each open interview has a store of its own: a preview may be open beside a real one. */
export const FillContext = createContext(null);

/**
 * The interview's `definition`, `interview` and actions, with those parts of its state that are
 * named. Name `revision` to follow the answers.
 */
export function useFill(...names) {
  const store = useContext(FillContext);
  const followed = useStore(
    store,
    useShallow((state) => Object.fromEntries(names.map((name) => [name, state[name]]))),
  );
  return { ...store.getState(), ...followed };
}
