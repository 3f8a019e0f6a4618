import { DETAILS, type ClientRow, type SaidOfClient } from '@/types/client-types';
import { describeDetail, TYPED_FLAGS } from './details';

const orNull = (items: string[]) => (items.length > 0 ? items : null);

/** The note that keeps what a join has no room for. */
export const leftOverNote = (name: string, values: readonly string[]) =>
  values.length > 0 ? `Also on record for ${name}: ${values.join('; ')}.` : null;

export const describeContact = (name: string | null) => `Linked contact ${name ?? ''}`.trim();

/** One client's word from two. `kept` wins where both have one, and `note` holds the other's. */
export function combineClients(kept: SaidOfClient, other: SaidOfClient) {
  const [marks, otherMarks] = [kept.partings ?? [], other.partings ?? []];
  const { contactId, contactName } = kept.contactId === null ? other : kept;
  const combined: Partial<SaidOfClient> = {
    contactId,
    contactName,
    language: kept.language ?? other.language,
    chosenFamily: kept.chosenFamily ?? other.chosenFamily,
    standsApart: kept.standsApart || other.standsApart,
    getsFamilyMessage: kept.getsFamilyMessage || other.getsFamilyMessage,
    // A mark that both carry is the one that parted them.
    partings: orNull(
      [...marks, ...otherMarks].filter((mark) => marks.includes(mark) !== otherMarks.includes(mark))
    ),
    raised: orNull([...new Set([...(kept.raised ?? []), ...(other.raised ?? [])])]),
  };
  const leftOver: string[] = [];
  for (const detail of DETAILS) {
    const flag = TYPED_FLAGS[detail];
    const value = other[detail];
    if (!other[flag]) continue;
    if (!kept[flag] || kept[detail] === null) {
      Object.assign(combined, { [detail]: value, [flag]: true });
    } else if (value !== null && value !== kept[detail]) {
      leftOver.push(describeDetail(detail, value));
    }
  }
  if (other.contactId !== null && other.contactId !== contactId) {
    leftOver.push(describeContact(other.contactName));
  }
  return { combined, note: leftOverNote(other.name, leftOver) };
}

/** A joined client without what `other` brought, apart from what the agent has changed since. */
export function withoutCombined(now: ClientRow, kept: ClientRow, other: ClientRow): ClientRow {
  const { combined } = combineClients(kept, other);
  const isUntouched = (name: keyof SaidOfClient) =>
    JSON.stringify(now[name]) === JSON.stringify(combined[name]);
  const isRetyped = (name: string) =>
    DETAILS.some((detail) => TYPED_FLAGS[detail] === name && !isUntouched(detail));
  const names = (Object.keys(combined) as (keyof SaidOfClient)[]).filter(
    (name) => isUntouched(name) && !isRetyped(name)
  );
  return { ...now, ...Object.fromEntries(names.map((name) => [name, kept[name]])) };
}
