import { foldText } from './foldText.js';

const SEPARATOR = '\0';

/**
 * Gives `search(query, limit)`: the positions of the labels that hold every word of the query,
 * whatever the case and accents. Exact matches come first, then labels that start with it.
 */
export function createChoiceSearch(labels) {
  // Folding one long text is several times as fast as folding each label.
  const together = foldText(labels.join(SEPARATOR)).split(SEPARATOR);
  const folded = together.length === labels.length ? together : labels.map(foldText);

  return function search(query, limit) {
    const phrase = foldText(query).trim();
    const words = phrase.split(/\s+/);
    const [exact, starting, others] = [[], [], []];
    folded.forEach((label, position) => {
      if (label.startsWith(phrase)) (label === phrase ? exact : starting).push(position);
      else if (others.length < limit && words.every((word) => label.includes(word)))
        others.push(position);
    });
    return exact.concat(starting, others).slice(0, limit);
  };
}
