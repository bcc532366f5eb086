import { z } from 'zod';
import { Refusal } from '../contract/refusals/index.js';
import { ROLES } from '../contract/roles.js';
import { readDoc } from '../core/database.js';
import { id } from '../core/inputs.js';
import { LIMITS } from '../engine/limits.js';
import { mayRead } from './access.js';
import { openFile } from './files.js';

export const read = {
  roles: ROLES,
  input: { id, start: z.int().min(0), length: z.int().min(0).max(LIMITS.fileRangeBytes) },
  async run({ id, start, length }, { member }) {
    const file = await readDoc('media', id);
    if (!(await mayRead(member, file))) throw new Refusal('file_not_found');
    return { size: file.bytes, body: await openFile(file).read(start, length) };
  },
};
