// Both walks keep their own stack, since a chain of skip logic can be longer than the call stack.

/** Tarjan's strongly connected components, each before those that follow from it. */
export function componentsOf(vertices, followersOf) {
  const visits = new Map();
  const unplaced = [];
  const components = [];

  function enter(vertex, from) {
    const number = visits.size;
    const place = unplaced.push(vertex) - 1;
    const visit = { from, number, lowest: number, place, waiting: followersOf(vertex) };
    visits.set(vertex, visit);
    return visit;
  }

  function leave({ from, number, lowest, place }) {
    if (lowest < number) {
      from.lowest = Math.min(from.lowest, lowest);
    } else {
      components.push(unplaced.splice(place));
      for (const member of components.at(-1)) visits.get(member).number = Infinity;
    }
    return from;
  }

  for (const root of vertices) {
    let visit = visits.has(root) ? null : enter(root, null);
    while (visit) {
      const next = visit.waiting.pop();
      if (next === undefined) visit = leave(visit);
      else if (visits.has(next)) visit.lowest = Math.min(visit.lowest, visits.get(next).number);
      else visit = enter(next, visit);
    }
  }
  return components.reverse();
}

/** The shortest way from `start` back to it, through the members of its component. */
export function cycleThrough(start, members, followersOf) {
  const reachedFrom = new Map();
  const queue = [start];
  for (let at = 0; !reachedFrom.has(start); at++) {
    for (const next of followersOf(queue[at])) {
      if (!members.has(next) || reachedFrom.has(next)) continue;
      reachedFrom.set(next, queue[at]);
      queue.push(next);
    }
  }
  const way = [start];
  do way.push(reachedFrom.get(way.at(-1)));
  while (way.at(-1) !== start);
  return way.reverse();
}
