const FORMAT = 1;

/** What the org's staff are told about this device. */
export async function deviceReport({ orgId, userId, files, forms, drafts, queue }) {
  const unsent = queue.list();
  const held = forms.list().filter(({ version }) => version !== null);
  const unsent_by_survey = {};
  for (const { survey_id } of unsent)
    unsent_by_survey[survey_id] = (unsent_by_survey[survey_id] ?? 0) + 1;

  return {
    format: FORMAT,
    org_id: orgId,
    owner_id: userId,
    versions: Object.fromEntries(held.map(({ survey_id, version }) => [survey_id, version])),
    drafts: drafts.list().length,
    unsent: unsent.length,
    failed: unsent.filter(({ error }) => error).length,
    unsent_by_survey,
    free_bytes: Math.max(0, Math.round(await files.freeBytes())),
  };
}
