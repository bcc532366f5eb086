import { commonScope } from './scope.js';

/** The nodes that are due to be refreshed, which it gives out in order of rank. */
export class Agenda {
  constructor(ranked) {
    this.ranked = ranked;
    this.isDue = new Uint8Array(ranked.length);
    this.scopes = new Array(ranked.length).fill(null);
    this.size = 0;
    this.lowest = 0;
  }

  /** Adds the node in every instance that can see what changed in the scope. */
  add(node, from) {
    const { rank } = node;
    const scope = from.level === node.level ? from : commonScope(node, from);
    if (this.isDue[rank] === 1) {
      this.scopes[rank].push(scope);
      return;
    }
    if (this.size === 0 || rank < this.lowest) this.lowest = rank;
    this.size += 1;
    this.isDue[rank] = 1;
    this.scopes[rank] = [scope];
  }

  addAll(nodes, scope) {
    for (let at = 0; at < nodes.length; at++) this.add(nodes[at], scope);
  }

  /** Calls `visit(node, scopes)` for all that is due, and all that those calls make due. */
  drain(visit) {
    const { isDue } = this;
    while (this.size > 0) {
      const rank = isDue[this.lowest] === 1 ? this.lowest : isDue.indexOf(1, this.lowest);
      const scopes = this.scopes[rank];
      isDue[rank] = 0;
      this.scopes[rank] = null;
      this.size -= 1;
      this.lowest = rank + 1;
      visit(this.ranked[rank], scopes);
    }
  }
}
