import { changedEntities } from '../functions/contract/queries/entities.js';
import { PAGE_SIZE } from '../models/entityPages';

// From the documents, never from a clock. The id parts those that one commit changed.
const cursorAfter = ({ updated_at: { seconds, nanoseconds }, id }) => [
  { seconds, nanoseconds },
  id,
];

/** The download step that brings a monitoring survey's entities, as changes only. */
export const entitiesStep = {
  name: 'entities',
  appliesTo: (form) => form.is_monitoring,
  isReady: async ({ workspace, form }) =>
    (await workspace.entities.progress(form.survey_id)).complete,
  drop: ({ workspace, form }) => workspace.entities.drop(form.survey_id),
  bytesUsed: (workspace) => workspace.entities.bytesUsed(),

  async download({ workspace: { entities, orgId }, server, form: { survey_id }, shouldPause }) {
    const before = await entities.progress(survey_id);
    let { cursor } = before;
    let complete = false;
    while (!complete && !shouldPause()) {
      const page = await server.readDocs(changedEntities(orgId, survey_id, cursor, PAGE_SIZE));
      if (page.length) cursor = cursorAfter(page.at(-1));
      complete = page.length < PAGE_SIZE;
      await entities.store(survey_id, page, { cursor, complete });
    }
    if (cursor !== before.cursor) await entities.settle(survey_id);
  },
};
