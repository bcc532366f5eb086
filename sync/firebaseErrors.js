import { AppError } from '../utils/AppError';

const OUR_CODES = {
  'auth/network-request-failed': 'offline',
  'auth/timeout': 'offline',
  'auth/invalid-credential': 'wrong_credentials',
  'auth/wrong-password': 'wrong_credentials',
  'auth/user-not-found': 'wrong_credentials',
  'auth/invalid-email': 'invalid_email',
  'auth/missing-email': 'invalid_email',
  'auth/missing-password': 'missing_password',
  'auth/email-already-in-use': 'email_taken',
  'auth/user-disabled': 'account_disabled',
  'auth/too-many-requests': 'too_many_attempts',
  'auth/invalid-action-code': 'link_spent',
  'auth/expired-action-code': 'link_spent',
  'auth/quota-exceeded': 'mail_quota',
  'auth/user-token-expired': 'signed_out',
  'functions/unauthenticated': 'signed_out',
  'functions/deadline-exceeded': 'offline',
  unauthenticated: 'signed_out',
  unavailable: 'offline',
  'deadline-exceeded': 'offline',
  'permission-denied': 'denied',
};

function ourCode({ code, message }) {
  if (code in OUR_CODES) return OUR_CODES[code];
  // The SDK calls both a lost connection and a crash "internal". Only the HTTP status differs.
  if (String(code).startsWith('functions/'))
    return /\[[45]\d\d\]$/.test(message) ? 'server_failed' : 'offline';
}

/** Firebase's error as an AppError, where we have words for it. */
export function fromFirebase(error) {
  const code = ourCode(error);
  return code ? new AppError(code, {}, { cause: error }) : error;
}

export function rethrow(error) {
  throw fromFirebase(error);
}
