import { useNavigation } from '@react-navigation/native';
import { TARGET_LABELS } from '@/constants/insight-labels';
import { isMoney } from '@/rules/insight/measures';
import { progressOf, targetAddress } from '@/rules/insight/targets';
import { formatFigure } from '@/rules/insight/wording';
import type { YearTargets } from '@/services/insight/target-service';
import type { Target } from '@/types/insight-types';
import { formatCounted } from '@/utils/format';
import { CardLine, ProgressTrack, StripeCard, Tag, Txt } from '../kit';
import { AmountLine } from './CardParts';

const RUPEE = 100;

/** One target's progress, or only what has been done where none is set. A tap opens its rows. */
export function TargetCard({ name, year }: { name: Target; year: YearTargets }) {
  const navigation = useNavigation();
  const { range, today } = year;
  const address = targetAddress(name, range);
  const { measure } = address;
  const [done, target] = [year.done[name], year.targets?.[name]];
  const progress = target
    ? progressOf(target, done, range, today, isMoney(measure) ? RUPEE : 1)
    : null;
  const figure = (value: number) => formatFigure(measure, value);
  const [tag, tone] = !progress
    ? (['No target', 'muted'] as const)
    : progress.left === 0
      ? (['Reached', 'good'] as const)
      : progress.forecast === null
        ? (['Just begun', 'brand'] as const)
        : progress.forecast >= target!
          ? (['On course', 'good'] as const)
          : (['Behind', 'warn'] as const);
  return (
    <StripeCard
      testID="target"
      tone={tone}
      onPress={() => navigation.navigate('InsightFigure', address)}>
      <CardLine>
        <Txt kind="heading" className="shrink">
          {TARGET_LABELS[name]}
        </Txt>
        <Tag label={tag} tone={tone} />
      </CardLine>
      {progress ? (
        <ProgressTrack label={`${figure(done)} of ${figure(target!)} ·`} share={progress.share} />
      ) : (
        <AmountLine isSum name="So far" amount={figure(done)} />
      )}
      {progress && progress.left > 0 && (
        <>
          <AmountLine
            isSum
            name={`Each month, for ${formatCounted(progress.monthsLeft, 'month')}`}
            amount={figure(progress.eachMonth)}
          />
          {progress.forecast !== null && (
            <AmountLine name="Year’s end, at this pace" amount={figure(progress.forecast)} />
          )}
        </>
      )}
    </StripeCard>
  );
}
