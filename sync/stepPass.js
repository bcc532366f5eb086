import { allToTheEnd } from './allToTheEnd';

/**
 * Gives a pass that takes one of the download steps through every form. `onPart(surveyId, part)`
 * gets `{ ready, done?, total?, error? }`, or null where the step does not apply.
 */
export function stepPass(step, { workspace, server, mayDownload, shouldPause, onPart }) {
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
    if (!mayDownload()) return;

    const forms = all.filter(applies);
    let failure;
    for (const form of forms) await download(form).catch((error) => (failure ??= error));
    await step.finish?.({ workspace, server, forms, shouldPause });
    if (failure) throw failure;
  };
}
