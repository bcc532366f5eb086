import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { pageAfter, responsesIn } from '../contract/queries/responses.js';
import { POINT_FIELDS, responsePoint } from '../contract/responsePoint.js';
import { STAFF } from '../contract/roles.js';
import { buildQuery } from '../core/database.js';
import { id } from '../core/inputs.js';

const LARGEST_PAGE = 10_000;

const moment = z.int().min(-8e15).max(8e15).optional();
const cursor = z.object({ id, seconds: z.uint32(), nanoseconds: z.int().min(0).lt(1e9) });

/**
 * A page of the places of a survey's responses, and the cursor of the `next`. A browser could read
 * them only as whole documents, answers and all.
 */
export const responsePoints = {
  roles: STAFF,
  input: {
    survey_id: id,
    member_id: id.optional(),
    version: z.int().optional(),
    since: moment,
    before: moment,
    after: cursor.optional(),
    limit: z.int().min(1).max(LARGEST_PAGE).default(LARGEST_PAGE),
  },
  async run({ after, limit, ...selection }) {
    const last = after && {
      id: after.id,
      synced_at: new Timestamp(after.seconds, after.nanoseconds),
    };
    const { docs } = await buildQuery(pageAfter(responsesIn(selection), last, limit))
      .select(...POINT_FIELDS)
      .get();
    const points = docs.map((doc) => responsePoint(doc.data()));
    if (docs.length < limit) return { points };
    const { seconds, nanoseconds } = docs.at(-1).get('synced_at');
    return { points, next: { id: docs.at(-1).id, seconds, nanoseconds } };
  },
};
