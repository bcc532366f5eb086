import { TYPES } from '../../functions/engine/index.js';

/**
 * Divides a form into steps, whatever its answers. A step is `{ key, containers }` with either
 * the `items` of one page, each `{ question, containers }`, or a `repeat` and its own `steps`.
 * `order` numbers every key by the step that it is on, or else the one that it comes before.
 */
export function layOut(definition) {
  const order = new Map();
  const items = new Map();
  let stepCount = 0;

  function begin(steps, step) {
    order.set(step.key, stepCount++);
    steps.push(step);
    return step;
  }

  // `together` is the containers of the section or group whose questions share a page.
  function place(nodes, steps, containers, together) {
    for (const node of nodes) {
      const { key } = node;
      items.set(key, { question: node, containers });
      const inside = node.children && [...containers, node];
      if (node.repeat) {
        const step = begin(steps, { key, containers, repeat: node, steps: [] });
        place(node.children, step.steps, inside, (together || node.one_page) && inside);
      } else if (inside) {
        place(node.children, steps, inside, together || (node.one_page && inside));
      } else if (TYPES[node.type].isAsked) {
        if (!together || steps.at(-1)?.containers !== together || steps.at(-1).repeat)
          begin(steps, { key, containers: together || containers, items: [] });
        steps.at(-1).items.push(items.get(key));
        order.set(key, stepCount - 1);
      } else {
        order.set(key, stepCount);
      }
    }
    return steps;
  }

  return { steps: place(definition.children, [], []), order, items };
}

/** Gives each container its `path`, and a repeat the `index` of the instance that `scope` is in. */
export function locateContainers(containers, scope) {
  let depth = 0;
  return containers.map((container) => {
    const path = [...scope.slice(0, depth), container.key];
    if (!container.repeat) return { container, path };
    depth += 2;
    return { container, path, index: scope[depth - 1] };
  });
}
