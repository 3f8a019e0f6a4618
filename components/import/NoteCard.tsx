import type { Tone } from '@/constants/theme';
import type { RowNote, RowPlace } from '@/types/import-types';
import { StripeCard, Txt } from '../kit';
import { formatPlace } from './ChangeCard';

/** A row of the file, and what is to be said about it. */
export function NoteCard({ tone, note }: { tone: Tone; note: RowPlace & Partial<RowNote> }) {
  return (
    <StripeCard testID="import-row" tone={tone}>
      <Txt kind="strong" numberOfLines={2}>
        {[formatPlace(note), note.policyNo, note.holderName].filter(Boolean).join(' · ')}
      </Txt>
      <Txt colour={tone} numberOfLines={12}>
        {note.reason}
      </Txt>
    </StripeCard>
  );
}
