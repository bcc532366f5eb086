import { AppError } from '../utils/AppError';
import { deviceReport } from './deviceReport';
import { formsPass, withdrawForms } from './downloads';
import { lane } from './lane';
import { outboxPass } from './outbox';
import { stepLanes } from './stepLanes';
import { surveyWatcher } from './surveyWatcher';

/**
 * Keeps a workspace and the server in step until `stop`. The outbox, the forms, the device's report
 * and each download step have a lane of their own. `onState` gets changes to
 * `{ syncing, problem, sending, parts }`, and `onSwitch(form, previousVersion)` each new version.
 */
export function startSync(options) {
  const { workspace, clock, member, steps, onState, onSwitch, onError } = options;
  const { forms, queue, submissions } = workspace;
  const isActive = member.status === 'active';
  let stopped = false;

  // By the time a late reply comes, another tab or sign-in may have the workspace.
  const unlessStopped = (result) => (stopped ? Promise.reject(new AppError('signed_out')) : result);
  const server = {
    ...options.server,
    readDoc: (...args) => options.server.readDoc(...args).then(unlessStopped),
    readDocs: (query) => options.server.readDocs(query).then(unlessStopped),
  };

  const tell = (changes) => stopped || onState(changes);
  const newLane = (pass) => lane(pass, { clock, onChange: tellProgress });

  const sendDue = outboxPass({
    ...{ workspace, server, clock },
    isStopped: () => stopped,
    onProgress: (sending) => tell({ sending }),
  });
  let isRepaired = false;
  const outbox = newLane(async () => {
    if (!isRepaired) await submissions.repairQueue();
    isRepaired = true;
    if (!isActive || !queue.list().length) return undefined;
    return sendDue().finally(report.request);
  });

  const updateForms = formsPass({
    ...{ workspace, server, member, onSwitch },
    onAssigned: (surveyIds) => stopped || watcher.follow(surveyIds),
    onReopened: (surveyId) => retry(({ survey_id }) => survey_id === surveyId),
  });
  let isPruned = false;
  const downloads = newLane(async () => {
    if (!isPruned) for (const { survey_id } of forms.list()) await forms.prune(survey_id);
    isPruned = true;
    await (isActive ? updateForms() : withdrawForms(workspace)).finally(extras.request);
    if (isActive) report.request();
  });
  const watcher = surveyWatcher({ server, member, onChange: downloads.request, onError });

  const report = newLane(async () => {
    // Staff who only use the dashboard have no field device to speak of.
    if (member.role === 'enumerator' || forms.list().length)
      await server.report(await deviceReport(workspace));
    if (!outbox.problem() && !downloads.problem())
      await forms.setLastSync(new Date(clock.now()).toISOString());
  });

  const extras = stepLanes(steps, {
    ...{ workspace, server, clock, isActive, outbox },
    onState: tell,
    onChange: tellProgress,
  });
  const main = [outbox, downloads, report];
  const running = () => main.map((each) => each.running()).filter(Boolean);

  function tellProgress() {
    extras.resumeIfFree();
    const problem = [...main, extras].map((each) => each.problem()).find(Boolean) ?? null;
    tell({ syncing: running().length > 0, problem });
  }

  async function retry(test) {
    await queue.retry(test).catch(onError);
    outbox.request();
  }

  function request() {
    outbox.request();
    downloads.request();
  }

  // A listener hears the moment that the database is back, which a retry timer would not.
  if (isActive) watcher.follow([]);
  request();
  extras.request();

  return {
    request,
    requestSteps: extras.request,
    send: outbox.request,
    retry,

    /** Resolves when nothing is running but the download steps, which may take hours. */
    async settled() {
      while (running().length) await Promise.all(running());
    },

    stop() {
      stopped = true;
      watcher.stop();
      for (const { stop } of [...main, extras]) stop();
    },
  };
}
