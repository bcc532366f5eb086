import { choiceAskers } from '../contract/formOutline.js';
import { Refusal } from '../contract/refusals/index.js';
import { id } from '../core/inputs.js';
import { LIMITS } from '../engine/limits.js';
import { findFiles, mediaValue } from '../media/files.js';

const choiceLists = (definition) => [
  ...Object.entries(definition.lists ?? {}),
  ...choiceAskers(definition).map(({ key, asker }) => [key, asker.list ? [] : asker.choices]),
];

/** The form's choice images as media values. Each must be wholly stored, for this survey. */
export async function requireChoiceImages(definition, { org_id, survey_id }) {
  const uses = new Map();
  for (const [owner, choices] of choiceLists(definition))
    for (const { image_key, value } of choices)
      if (image_key) uses.set(image_key, { owner, value });
  if (uses.size > LIMITS.formImages)
    throw new Refusal('form_too_many_images', { limit: LIMITS.formImages });

  const ids = [...uses.keys()].filter((key) => id.safeParse(key).success);
  const found = await findFiles(ids, { org_id, survey_id, kind: 'choice_image' });
  const files = new Map(found.filter(Boolean).map((file) => [file.id, mediaValue(file)]));
  for (const [key, use] of uses) if (!files.has(key)) throw new Refusal('form_image_missing', use);
  return [...files.values()];
}
