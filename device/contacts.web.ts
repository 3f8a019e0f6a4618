import type { PhoneContact } from '@/types/contact-types';
import { AgentError } from '@/utils/errors';

interface ContactPicker {
  select(fields: string[]): Promise<{ name?: string[]; tel?: string[] }[]>;
}

/** Only browsers on Android have a contact picker, and it gives no id. */
export async function pickContact(): Promise<PhoneContact | null> {
  const { contacts } = navigator as { contacts?: ContactPicker };
  if (!contacts)
    throw new AgentError(
      'This browser cannot open your contacts. Type the number under Edit instead.'
    );
  const [picked] = await contacts.select(['name', 'tel']);
  return picked
    ? { id: picked.tel?.[0] ?? '', name: picked.name?.[0] ?? '', phones: picked.tel ?? [] }
    : null;
}
