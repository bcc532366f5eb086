import { create } from 'zustand';

export const NO_SYNC = { sync: null, syncing: false, problem: null, sending: {}, parts: {} };

export const NO_WORKSPACE = {
  ...NO_SYNC,
  workspace: null,
  openError: null,
  /** Set while another browser tab has the workspace: call it to bring the workspace here. */
  takeOver: null,
  forms: [],
  drafts: [],
  outbox: [],
  unsent: 0,
  damaged: [],
  entityChanges: 0,
  lastSync: null,
};

/** The signed-in user's work in the chosen org. stores/fieldWork.js keeps it current. */
export const useField = create(() => NO_WORKSPACE);

export const useForm = (surveyId) =>
  useField(({ forms }) => forms.find(({ survey_id }) => survey_id === surveyId));

const getSync = () => useField.getState().sync;

export const retryItem = (id) => getSync()?.retry((entry) => entry.id === id);

/** A sync that the user asks for also tries again whatever has failed. */
export async function syncNow() {
  const sync = getSync();
  if (!sync) return;
  await sync.retry(() => true);
  sync.request();
  await sync.settled();
}

/** Has each download step check again what it holds, and fetch what it lacks. */
export const refreshDownloads = () => getSync()?.requestSteps();
