export default {
  survey_not_found: 'This survey does not exist in this organization.',
  survey_id_taken: 'Another survey already has this id.',
  survey_not_published: 'This survey has not been published yet.',
  form_too_large: 'The form is larger than the limit of %{limit} KB when compressed.',
  form_unpacks_too_large: 'The form is larger than the limit of %{limit} MB before compression.',
  form_unreadable: 'The form is damaged and cannot be read.',
  form_has_problems: 'The form has problems. The first is: %{first}',
  form_too_many_images: 'A form can have at most %{limit} choice images.',
  form_image_missing: 'The image of choice “%{value}” in %{owner} is missing. Add it again.',
  published_meanwhile: 'Version %{version} was published after this draft began.',
  meaning_changes: 'This version changes the meaning of collected data. Confirm it first.',
};
