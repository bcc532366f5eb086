export default {
  email_not_verified: 'Confirm your email address first.',
  invitation_not_found: 'This invitation is no longer open.',
  member_not_found: 'This person is not in the team.',
};
