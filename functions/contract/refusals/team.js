export default {
  email_not_verified: 'Confirm your email address first.',
  invitation_not_found: 'This invitation is no longer open.',
  invitation_expired: 'This invitation has expired. Ask an admin to send it again.',
  member_not_found: 'This person is not in the team.',
  cannot_collect: '%{name} is a viewer or has been removed, and cannot be given surveys.',
  last_admin: 'An organization needs an active admin. Make someone else an admin first.',
  was_removed: 'You were removed from this organization. Only an admin can restore you.',
  wrong_code: 'There is no such code. Check it and try again.',
  code_revoked: 'This code has been revoked. Ask an admin for a new one.',
  code_expired: 'This code has expired. Ask an admin for a new one.',
  code_used_up: 'This code has been used up. Ask an admin for a new one.',
  too_many_guesses: 'Too many wrong codes. Try again in %{minutes} min.',
};
