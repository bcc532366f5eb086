import { z } from 'zod';
import { isJoinCode } from '../contract/joinCode.js';
import { isAddress } from '../contract/people.js';
import { ROLES } from '../contract/roles.js';
import { id } from '../core/inputs.js';
import { LIMITS } from '../engine/limits.js';

const MOST_SURVEYS = 1000;

const distinct = (item, most) =>
  z
    .array(item)
    .max(most)
    .transform((items) => [...new Set(items)]);

export const memberIds = distinct(id, LIMITS.invitationRows);
export const surveyIds = distinct(id, MOST_SURVEYS);
export const userIds = distinct(z.string().regex(/^[\w-]{1,128}$/), LIMITS.peoplePerCommit);

export const role = z.enum(ROLES);
export const email = z.string().trim().refine(isAddress, 'Not an email address').toLowerCase();
export const joinCode = z.string().refine(isJoinCode, 'Not a join code');
export const mailLanguage = z
  .string()
  .regex(/^[a-z\d-]{2,35}$/i)
  .default('en');

/** Null takes a target away, and leaving it out keeps the one there is. */
export const target = z.int().min(1).max(LIMITS.assignmentTarget).nullish();
