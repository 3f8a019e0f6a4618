import { useBookQuery } from '@/hooks/useBookQuery';
import { formatLastContact } from '@/rules/due/activity-text';
import { loadLastContact } from '@/services/messages/activity-service';
import { useToday } from '@/stores/book-store';
import { Txt, type TextColour } from '../kit';

export function LastContactLine({
  clientId,
  colour = 'muted',
}: {
  clientId: number;
  colour?: TextColour;
}) {
  const today = useToday();
  const contact = useBookQuery(loadLastContact, clientId).data;
  const said = formatLastContact(contact, today);
  return (
    <Txt testID="last-contact" kind="small" colour={colour}>
      {contact === undefined ? ' ' : contact ? `Last contact: ${said}` : said}
    </Txt>
  );
}
