export default {
  signed_out: 'Sign in again to continue.',
  not_a_member: 'You are not a member of this organization.',
  role_not_allowed: 'Your role does not allow this.',
  bad_request: 'The server could not read the request (%{detail}).',
  translation_too_large: 'The translation is larger than the limit of %{limit} KB.',
};
