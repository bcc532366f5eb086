import { ask, openFill, repeat } from './openFill.js';

/** A `save` whose calls the test ends by hand. */
function heldSaves() {
  const calls = [];
  return { calls, save: () => new Promise((resolve, reject) => calls.push({ resolve, reject })) };
}

test('an untouched interview is not stored, and after an answer every move is', async () => {
  const save = jest.fn();
  const fill = openFill([{ type: 'start-geopoint', key: 'at' }, ask('a'), ask('b')], { save });
  fill.next();
  await fill.record(['at'], { lat: 1, lon: 2, accuracy_m: 3 });
  expect(save).not.toHaveBeenCalled();
  expect(await fill.answer(['b'], 'W')).toBe(true);
  fill.back();
  expect(save.mock.calls.map(([{ position }]) => position)).toEqual([['b'], ['a']]);
});

test('a failed save stays in view until one succeeds, and the answer is kept', async () => {
  const { calls, save } = heldSaves();
  const fill = openFill([ask('a')], { save });
  const saveError = new Error('The disk is full');
  const answered = fill.answer(['a'], 'Well 7');
  calls[0].reject(saveError);
  expect(await answered).toBe(false);

  const retried = fill.saveNow();
  await new Promise(setImmediate);
  expect(fill.state()).toMatchObject({ saveError, isUnsaved: true });
  calls[1].resolve();
  expect(await retried).toBe(true);
  expect(fill.state()).toMatchObject({ saveError: null, isUnsaved: false });
  expect(fill.interview.valueAt(['a'])).toBe('Well 7');
});

test('an earlier save does not vouch for a later answer', async () => {
  const { calls, save } = heldSaves();
  const fill = openFill([ask('a')], { save });
  const first = fill.answer(['a'], 'W');
  fill.answer(['a'], 'We');
  calls[0].resolve();
  await first;
  expect(fill.state().isUnsaved).toBe(true);
});

test('Finalize and Remove wait for an answer that is still being stored', async () => {
  const fill = openFill([repeat('people', [ask('voice')])]);
  const answerLate = (index, text) =>
    fill.awaitAnswer(
      new Promise(setImmediate).then(() => fill.answer(['people', index, 'voice'], text)),
    );
  [0, 1, 2].forEach(() => fill.addInstance(['people']));
  answerLate(1, 'B');
  await fill.removeInstance(['people', 0]);
  answerLate(1, 'C');
  expect(await fill.finish()).toEqual({ people: [{ voice: 'B' }, { voice: 'C' }] });
});

test('an interview with an error does not finish', async () => {
  const fill = openFill([ask('a', { required: true })]);
  expect(await fill.finish()).toBeUndefined();
  expect(fill.at()).toBe('review');
});
