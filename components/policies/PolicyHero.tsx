import { View } from 'react-native';
import { MODE_LABELS, STATUS_LABELS } from '@/constants/labels';
import { STATUS_TONES } from '@/constants/theme';
import { dueOf, takesPremiums } from '@/rules/due/dues';
import { formatLateness, urgencyOf } from '@/rules/due/urgency';
import { formatFupLine } from '@/rules/policies/policy-text';
import { useToday } from '@/stores/book-store';
import type { Policy } from '@/types/policy-types';
import { formatMoney } from '@/utils/format';
import { HeroAmount, Tag } from '../kit';

/** What a policy owes, and how late that is. */
export function PolicyHero({ policy }: { policy: Policy }) {
  const today = useToday();
  const due = takesPremiums(policy) ? dueOf(policy, today) : null;
  const urgency = urgencyOf(policy, today);
  const status = STATUS_LABELS[policy.status];
  const mode = MODE_LABELS[policy.mode];
  const count = due?.dates.length ?? 1;
  const lateness = due && policy.status === 'InForce' && formatLateness(due.fup, today);
  return (
    <View testID="policy-hero" className="gap-2">
      <HeroAmount
        label={count > 1 ? `${count} ${mode.toLowerCase()} premiums unpaid` : `${mode} premium`}
        value={formatMoney(due?.total ?? policy.installmentPremium)}
        note={[formatFupLine(policy), lateness].filter(Boolean).join(' · ')}
      />
      <View className="flex-row flex-wrap justify-center gap-2">
        <Tag label={status} tone={STATUS_TONES[policy.status]} />
        {urgency && urgency.label !== status && <Tag {...urgency} />}
        {policy.isSample && <Tag label="Sample" tone="muted" />}
      </View>
    </View>
  );
}
