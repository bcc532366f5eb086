/** Several loading states as one, whose data is `combine()` once all of them have theirs. */
export function whenAll(states, combine) {
  const unfinished = states.find(({ error }) => error) ?? states.find(({ loading }) => loading);
  return unfinished ?? { data: combine(), loading: false };
}
