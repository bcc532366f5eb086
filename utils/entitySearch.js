import Fuse from 'fuse.js/basic';
import { byLabel, firstByLabel, sortKey } from './entityOrder.js';
import { foldText } from './foldText.js';

// Fuse takes seconds over a long list, so it ranks only the labels that look most like the query.
const CANDIDATES = 500;

const pairsOf = (word) =>
  word.length < 3 ? [] : Array.from({ length: word.length - 1 }, (_, at) => word.slice(at, at + 2));

/** Those whose labels hold the most of the phrase, its words and its letter pairs. */
function likeliest(entities, words) {
  // Sort keys are compared, since they are stored without case or accents.
  const phrase = sortKey(words.join(' '));
  const pieces = [...new Set([phrase, ...words, ...words.map(sortKey), ...words.flatMap(pairsOf)])];
  const byScore = Array.from({ length: pieces.length + 3 }, () => []);
  entities.forEach((entity) => {
    const key = entity.sort_key;
    let score = Number(key === phrase) + Number(key.startsWith(phrase));
    for (const piece of pieces) if (key.includes(piece)) score += 1;
    if (byScore[score].length < CANDIDATES) byScore[score].push(entity);
  });
  return byScore
    .reverse()
    .flatMap((equals) => equals.sort(byLabel))
    .slice(0, CANDIDATES);
}

/**
 * The best entities first, whatever the word order, case or small slips. With no query they are the
 * first `limit` by label.
 */
export function searchEntities(entities, query, limit) {
  const words = foldText(query).match(/\S+/g);
  if (!words) return firstByLabel(entities, limit);
  const candidates = likeliest(entities, words);
  const fuse = new Fuse(
    candidates.map(({ label }) => foldText(label)),
    { ignoreLocation: true, ignoreFieldNorm: true, includeScore: true, threshold: 0.35 },
  );
  const scores = words.map(
    (word) => new Map(fuse.search(word).map(({ refIndex, score }) => [refIndex, score])),
  );
  return candidates
    .map((entity, index) => ({
      entity,
      distance: scores.reduce((sum, found) => sum + (found.get(index) ?? Infinity), 0),
    }))
    .filter(({ distance }) => distance < Infinity)
    .sort((a, b) => a.distance - b.distance)
    .map(({ entity }) => entity);
}
