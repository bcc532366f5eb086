export default {
  survey_not_found: 'This survey does not exist in this organization.',
  form_too_large: 'The form is larger than the limit of %{limit} KB when compressed.',
};
