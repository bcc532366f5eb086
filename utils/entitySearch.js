import Fuse from 'fuse.js/basic';
import { byLabel, firstByLabel } from './entityOrder.js';
import { foldText } from './foldText.js';

// Fuse takes seconds over a long list, so it ranks only the labels that look most like the query.
const CANDIDATES = 500;

const pairsOf = (word) =>
  word.length < 3 ? [] : Array.from({ length: word.length - 1 }, (_, at) => word.slice(at, at + 2));

/** The positions of the labels that hold the most of the phrase, its words and its letter pairs. */
function likeliest(labels, phrase, words, amongEquals) {
  const pieces = [...new Set([phrase, ...words, ...words.flatMap(pairsOf)])];
  const byScore = Array.from({ length: pieces.length + 3 }, () => []);
  labels.forEach((label, position) => {
    let score = Number(label === phrase) + Number(label.startsWith(phrase));
    for (const piece of pieces) if (label.includes(piece)) score += 1;
    if (byScore[score].length < CANDIDATES) byScore[score].push(position);
  });
  return byScore
    .reverse()
    .flatMap((equals) => equals.sort(amongEquals))
    .slice(0, CANDIDATES);
}

/**
 * Gives `search(query, limit)`: the best entities first, whatever the word order, case or small
 * slips. With no query they are the first `limit` by label.
 */
export function createEntitySearch(entities) {
  let labels;
  return function search(query, limit) {
    const phrase = foldText(query).trim();
    if (!phrase) return firstByLabel(entities, limit);
    labels ??= entities.map(({ label }) => foldText(label));
    const words = phrase.split(/\s+/);
    const positions = likeliest(labels, phrase, words, (a, b) => byLabel(entities[a], entities[b]));
    const fuse = new Fuse(
      positions.map((position) => labels[position]),
      { ignoreLocation: true, ignoreFieldNorm: true, includeScore: true, threshold: 0.35 },
    );
    const scores = words.map(
      (word) => new Map(fuse.search(word).map(({ refIndex, score }) => [refIndex, score])),
    );
    return positions
      .map((position, index) => ({
        position,
        distance: scores.reduce((sum, found) => sum + (found.get(index) ?? Infinity), 0),
      }))
      .filter(({ distance }) => distance < Infinity)
      .sort((a, b) => a.distance - b.distance)
      .map(({ position }) => entities[position]);
  };
}
