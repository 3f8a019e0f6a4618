import { View } from 'react-native';
import { useWatch } from '@/hooks/useWatch';
import type { Backup } from '@/services/backup/backup-reader';
import { restoreBook } from '@/stores/whole-book-actions';
import type { BookCounts } from '@/types/backup-types';
import { formatCount, formatMoment } from '@/utils/format';
import { AskSheet, ProgressTrack, Txt } from '../kit';
import { COUNT_LABELS } from './book-counts';

export interface RestoreOffer {
  backup: Backup;
  /** What the phone holds now. */
  held: BookCounts;
}

function CountRow({ label, now, after }: { label: string; now: number; after: number }) {
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${label}: ${now} now, ${after} after restoring`}
      className="flex-row gap-2 border-t border-line py-2">
      <Txt className="flex-[3]">{label}</Txt>
      <Txt isFigure colour="muted" className="flex-[2] text-right">
        {formatCount(now)}
      </Txt>
      <Txt
        isFigure
        kind="strong"
        colour={after < now ? 'bad' : 'ink'}
        className="flex-[2] text-right">
        {formatCount(after)}
      </Txt>
    </View>
  );
}

/** Shows what a backup will replace. Closing it while it restores keeps the old book. */
export function RestoreSheet({ backup, held, onClose }: RestoreOffer & { onClose(): void }) {
  const { agent, madeAt, counts } = backup.manifest;
  const work = useWatch();
  return (
    <AskSheet
      title="Restore this backup?"
      message={`${agent} made it on ${formatMoment(madeAt)}. It replaces everything in this app, including your settings, rates and templates. Changes made since then are lost.`}
      confirmLabel="Replace everything"
      onConfirm={() => work.follow((watch) => restoreBook(backup, watch))}
      onClose={onClose}>
      <View>
        <View aria-hidden className="flex-row gap-2 pb-1">
          <View className="flex-[3]" />
          {['Now', 'After'].map((heading) => (
            <Txt key={heading} kind="label" colour="muted" className="flex-[2] text-right">
              {heading}
            </Txt>
          ))}
        </View>
        <View role="list">
          {COUNT_LABELS.map(([key, label]) => (
            <CountRow key={key} label={label} now={held[key]} after={counts[key]} />
          ))}
        </View>
      </View>
      {work.share !== null && <ProgressTrack label="Restoring" share={work.share} />}
    </AskSheet>
  );
}
