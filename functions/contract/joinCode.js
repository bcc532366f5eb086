import { hasExpired } from './people.js';

// Without 0, O, 1, I and L, which look alike on a whiteboard.
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 8;

const CODE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

export const isJoinCode = (text) => CODE.test(text);

export const showJoinCode = (code) =>
  `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;

export const joinLink = (webUrl, code) => `${webUrl}/join/${showJoinCode(code)}`;

/** The code in what was typed or scanned, which may be its link, or null if there is none. */
export function readJoinCode(text) {
  const typed = /\/join\/([\w-]+)/.exec(text)?.[1] ?? text;
  const code = typed.replace(/[\s–—-]/g, '').toUpperCase();
  return isJoinCode(code) ? code : null;
}

/** 'open', 'revoked', 'expired' or 'used_up'. */
export function stateOfCode(joinCode, now) {
  if (joinCode.revoked) return 'revoked';
  if (hasExpired(joinCode, now)) return 'expired';
  return joinCode.seats_taken.length < joinCode.max_uses ? 'open' : 'used_up';
}
