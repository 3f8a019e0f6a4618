import { useState, type ReactNode } from 'react';
import { useBookQuery, type BookQuery } from '@/hooks/useBookQuery';
import { useLetterDraft, type LetterDraft } from '@/hooks/useLetterDraft';
import { loadLetter, type Compose } from '@/services/messages/activity-service';
import { useToday } from '@/stores/book-store';
import type { Activity, Letter } from '@/types/activity-types';
import { BlankState, DiscardSheet, Loaded, SlideSheet } from '../kit';
import { LetterChannels } from './LetterChannels';
import { LetterAddress, LetterText } from './LetterFields';

interface Frame {
  title: string;
  onClose(): void;
  children?: ReactNode;
}

/** A sheet that sends a draft, and asks before an edit is lost. */
export function DraftSheet({ title, draft, onClose, children }: Frame & { draft: LetterDraft }) {
  const [isLeaving, setLeaving] = useState(false);
  return (
    <SlideSheet
      title={title}
      onClose={draft.hasUnsentEdit ? () => setLeaving(true) : onClose}
      footer={<LetterChannels draft={draft} />}>
      {children}
      {isLeaving && <DiscardSheet onDiscard={onClose} onClose={() => setLeaving(false)} />}
    </SlideSheet>
  );
}

/** Stands in for a `DraftSheet` whose query has failed, or has found nothing to send. */
export function NoDraftSheet({
  title,
  query,
  why,
  onClose,
}: Frame & { query: BookQuery<unknown>; why: string }) {
  // iOS cannot swap one sheet for another, so none opens until the message has been read.
  if (query.data === undefined && !query.error) return null;
  return (
    <SlideSheet title={title} onClose={onClose}>
      <Loaded query={query}>
        {() => <BlankState icon="checkmark-circle-outline" title="Nothing to send" hint={why} />}
      </Loaded>
    </SlideSheet>
  );
}

interface Props<Subject> extends Frame {
  compose: Compose<Subject>;
  /** What `compose` is asked about. It is compared as JSON. */
  subject: Subject;
  /** Why `compose` may find nothing to say. */
  nothing?: string;
}

function LetterSheet<Subject>(
  props: Props<Subject> & { letter: Letter; lastSent: Activity | null }
) {
  const draft = useLetterDraft(props);
  return (
    <DraftSheet title={props.title} draft={draft} onClose={props.onClose}>
      <LetterAddress draft={draft} />
      {props.children}
      <LetterText draft={draft} />
    </DraftSheet>
  );
}

function SubjectSheet<Subject>(props: Props<Subject>) {
  const {
    title,
    compose,
    subject,
    onClose,
    nothing = 'This no longer applies to the policy.',
  } = props;
  const query = useBookQuery(loadLetter<Subject>, compose, subject, useToday());
  return query.data ? (
    <LetterSheet {...props} {...query.data} />
  ) : (
    <NoDraftSheet title={title} query={query} why={nothing} onClose={onClose} />
  );
}

/** Any message to a client, ready to edit and send. */
export function ComposeSheet<Subject>(props: Props<Subject>) {
  // The key keeps one client's words and edits from ever showing under another's name.
  return <SubjectSheet key={JSON.stringify(props.subject)} {...props} />;
}
