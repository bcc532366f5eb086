import { ROLES } from '../../functions/contract/roles.js';
import { plainName } from '../spreadsheet/rows.js';

const HEADINGS = {
  email: /^(e[-_]?)?mails?(_address(es)?|_id)?$|^(ที่อยู่)?อีเมล์?$/,
  name: /^((full|display|first|given)_?)?names?$|^ชื่อ([-_]*(นาม)?สกุล)?$/,
  surname: /^((last|family)_?|sur)name$|^นามสกุล$/,
  role: /^roles?$|^บทบาท$/,
  surveys: /^surveys?$|^แบบสำรวจ$/,
};

/** The field that a column's heading names, if any. */
export function fieldOf(heading) {
  const plain = plainName(heading.replace(/[*:]|\(.*\)/g, ''));
  return Object.keys(HEADINGS).find((field) => HEADINGS[field].test(plain));
}

export const isHeader = ({ cells }) => cells.some((cell) => fieldOf(cell) === 'email');

export const hasAtSign = (cell) => cell.includes('@');

// Word and a phone's keyboard curl quotes and lengthen dashes as they are typed.
const straighten = (text) =>
  text
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[\u2010-\u2015]/g, '-');

export const unquote = (text) => text.trim().replace(/^(["'])(.*)\1$/s, '$2');

/** A bare address, or `Name <address>`. */
export function readMailbox(cell) {
  const [, name = '', address = cell] = /^([^<>]*)<([^<>]*)>$/.exec(cell) ?? [];
  const email = unquote(straighten(address))
    .replace(/^mailto:/i, '')
    .toLowerCase();
  return { email, name: unquote(name) };
}

const plainTitle = (title) => plainName(straighten(title.normalize()));

/** Readers for cells that name a role or surveys. `roleName` translates a role. */
export function cellReaders({ surveys, roleName }) {
  const roles = new Map(
    ROLES.flatMap((role) => [role, roleName(role)].map((name) => [plainName(name), role])),
  );
  const idsByTitle = new Map();
  const idsOf = (title) => idsByTitle.get(plainTitle(title)) ?? [];
  for (const { id, title } of surveys) idsByTitle.set(plainTitle(title), [...idsOf(title), id]);

  // A title may itself hold a separator, so text is split only where it names no survey.
  function titlesIn(text, [separator, ...others] = [/[|\n]/, ';', ',']) {
    if (idsOf(text).length || !separator) return text.trim() ? [text.trim()] : [];
    return text.split(separator).flatMap((part) => titlesIn(part, others));
  }

  return {
    roleIn: (cell) => roles.get(plainName(cell)),
    surveysIn: (cell) => titlesIn(cell).map((title) => ({ title, ids: idsOf(title) })),
  };
}
