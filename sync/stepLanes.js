import { allToTheEnd } from '../utils/allToTheEnd';
import { lane } from './lane';

function stepPass(step, { workspace, server, isActive, shouldPause, onPart }) {
  const applies = (form) => form.status !== 'withdrawn' && step.appliesTo(form);

  async function check(form, error) {
    onPart(form.survey_id, { ready: await step.isReady({ workspace, form }), error });
  }

  async function drop(form) {
    onPart(form.survey_id, null);
    await step.drop({ workspace, form });
  }

  async function download(form) {
    const onProgress = (done, total) => onPart(form.survey_id, { ready: false, done, total });
    try {
      await step.download({ workspace, server, form, shouldPause, onProgress });
    } catch (error) {
      await check(form, error);
      throw error;
    }
    await check(form);
  }

  return async function pass() {
    const all = workspace.forms.list();
    await allToTheEnd(all.map((form) => (applies(form) ? check(form) : drop(form))));
    if (!isActive) return;

    const forms = all.filter(applies);
    let failure;
    for (const form of forms) await download(form).catch((error) => (failure ??= error));
    await step.finish?.({ workspace, server, forms, shouldPause });
    if (failure) throw failure;
  };
}

/**
 * Takes each download step through every form, giving way while the `outbox` lane runs. The state's
 * `parts[surveyId][stepName]` is `{ ready, done?, total?, error? }`, or null if it does not apply.
 */
export function stepLanes(steps, { clock, outbox, onState, onChange, ...context }) {
  let stopped = false;
  let gaveWay = false;
  let parts = {};

  function shouldPause() {
    gaveWay ||= Boolean(outbox.running());
    return stopped || gaveWay;
  }

  const lanes = steps.map((step) => {
    function onPart(surveyId, part) {
      parts = { ...parts, [surveyId]: { ...parts[surveyId], [step.name]: part } };
      onState({ parts });
    }
    return lane(stepPass(step, { ...context, shouldPause, onPart }), { clock, onChange });
  });

  function request() {
    gaveWay = false;
    for (const each of lanes) each.request();
  }

  return {
    request,
    resumeIfFree: () => gaveWay && !outbox.running() && request(),
    problem: () => lanes.map((each) => each.problem()).find(Boolean),
    stop() {
      stopped = true;
      for (const each of lanes) each.stop();
    },
  };
}
