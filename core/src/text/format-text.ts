import { parsePhoneNumberWithError } from 'libphonenumber-js';
import { DELETED_USER_NAMES } from '../roles.ts';

/** Returns the first word of `name`. The label of a deleted account is returned whole. */
export function getFirstName(name: string): string {
  if (Object.values(DELETED_USER_NAMES).includes(name)) return name;
  return name.split(/\s/, 1)[0] ?? name;
}

/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(([firstCharacter]) => firstCharacter);
  return [initials.shift(), initials.pop()].join('').toUpperCase();
}

/** '1 lesson' or '3 lessons' */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats a stored E.164 number: '07700 900123' for the UK, '+33 6 12 34 56 78' elsewhere. */
export function formatPhone(e164: string): string {
  const phone = parsePhoneNumberWithError(e164);
  return phone.countryCallingCode === '44' ? phone.formatNational() : phone.formatInternational();
}
