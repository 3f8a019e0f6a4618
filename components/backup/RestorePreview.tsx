import { View } from 'react-native';
import type { Backup } from '@/services/backup/backup-reader';
import type { BookCounts } from '@/types/backup-types';
import { formatCount, formatMoment } from '@/utils/format';
import { Txt } from '../kit';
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

export function RestorePreview({ backup, held }: RestoreOffer) {
  const { agent, madeAt, counts } = backup.manifest;
  return (
    <>
      <Txt>
        {agent} made it on {formatMoment(madeAt)}. It replaces everything in this app, including
        your settings, rates and templates. Changes made since then are lost, but this phone keeps
        its record of messages and calls.
      </Txt>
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
    </>
  );
}
