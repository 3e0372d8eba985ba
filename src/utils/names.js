import { formatPhone } from './phone';

/** Returns what a lead or caller is called on screen: their name, else their number. */
export function getContactName({ name, phone }, country) {
  return name || formatPhone(phone, country) || 'Withheld number';
}

export function getFirstName(name) {
  return name?.trim().split(/\s+/)[0];
}
