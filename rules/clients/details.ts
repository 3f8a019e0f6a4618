import { FIELD_LABELS } from '@/constants/fields';
import { DETAILS, type ClientDetails, type Detail } from '@/types/client-types';
import type { Day } from '@/types/policy-types';
import { AgentError } from '@/utils/errors';
import { formatDay, formatPhone } from '@/utils/format';
import { readPhone } from '../import/cells/contact';
import { tidyCell } from '../import/cells/text';

export const TYPED_FLAGS = {
  dob: 'isDobTyped',
  phone: 'isPhoneTyped',
  email: 'isEmailTyped',
} as const;

export const changedDetails = (
  before: ClientDetails,
  after: ClientDetails
): Partial<ClientDetails> =>
  Object.fromEntries(
    DETAILS.filter((name) => before[name] !== after[name]).map((name) => [name, after[name]])
  );

export function formatDetail(detail: Detail, value: ClientDetails[Detail]): string | null {
  if (value === null) return null;
  if (detail === 'dob') return formatDay(value as Day);
  return detail === 'phone' ? formatPhone(value as string) : (value as string);
}

/** Phone 90000 12345 */
export const describeDetail = (detail: Detail, value: string | Day) =>
  `${FIELD_LABELS[detail]} ${formatDetail(detail, value)}`;

/** A contact's numbers that can take a message, each once. */
export const mobilesOf = (written: readonly string[]) => [
  ...new Set(
    written.map((text) => readPhone(tidyCell(text))).filter((phone) => typeof phone === 'string')
  ),
];

export function typedPhone(text: string): string {
  const [phone] = mobilesOf([text]);
  if (phone) return phone;
  throw new AgentError('Enter a ten-digit mobile number, or + and a country code for abroad.');
}
