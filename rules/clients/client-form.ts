import type { Client, ClientDetails } from '@/types/client-types';
import type { Day } from '@/types/policy-types';
import { formatDay, formatPhone, formatTypedDay } from '@/utils/format';
import { readEmail, readPhone } from '../import/cells/contact';
import { readFullDay, whyNotADay } from '../import/cells/dates';
import { Problem } from '../import/cells/problem';
import { readName, tidyCell } from '../import/cells/text';

export type ClientTexts = Record<'name' | keyof ClientDetails, string>;

export const clientTexts = ({ name, dob, phone, email }: Client): ClientTexts => ({
  name,
  dob: dob === null ? '' : formatTypedDay(dob),
  phone: formatPhone(phone ?? ''),
  email: email ?? '',
});

/** A blank erases. `firstDoc` is that of the client's oldest policy. */
export function readClientTexts(texts: ClientTexts, before: Client, firstDoc: Day) {
  const errors: Partial<ClientTexts> = {};
  function read(field: keyof ClientTexts, reader: (text: string) => string | Problem) {
    const text = tidyCell(texts[field]);
    const value = text === '' ? null : reader(text);
    if (!(value instanceof Problem)) return value;
    errors[field] = `This ${value.why}.`;
    return null;
  }
  const name = read('name', readName) ?? '';
  if (name === '') errors.name ??= 'Enter a name.';
  const dob = readFullDay(texts.dob.trim());
  if (dob === null && texts.dob.trim() !== '') errors.dob = whyNotADay(texts.dob);
  if (dob !== null && dob !== before.dob && dob > firstDoc) {
    errors.dob = `This is after their first policy began, on ${formatDay(firstDoc)}.`;
  }
  const values = { name, dob, phone: read('phone', readPhone), email: read('email', readEmail) };
  return { values: Object.keys(errors).length === 0 ? values : null, errors };
}
