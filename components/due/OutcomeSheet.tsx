import { useState } from 'react';
import { View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { canBeChased, dueOf, takesPremiums } from '@/rules/due/dues';
import { promiseWarning } from '@/rules/due/urgency';
import { dropCall, endCall, recordNoAnswer, recordPromise } from '@/services/due/outcome-service';
import { removeActivity } from '@/services/messages/activity-service';
import { useToday } from '@/stores/book-store';
import { showToast } from '@/stores/toast-store';
import type { ChasedPolicy } from '@/types/due-types';
import type { Day } from '@/types/policy-types';
import { formatDay, formatMoney } from '@/utils/format';
import { ActionButton, Notice, SlideSheet, Txt, type GlyphName } from '../kit';
import { DueTags } from './DueTags';
import { MarkPaidSheet } from './MarkPaidSheet';
import { PolicyHeading } from './PolicyHeading';
import { PromiseFields } from './PromiseFields';

interface Props {
  clientId: number;
  name: string;
  /** Null after a call to a client who owes nothing. */
  policy: ChasedPolicy | null;
  /** It follows a call, which stays open until there is an answer or the sheet is closed. */
  isCall?: boolean;
  onClose(): void;
}

/** What came of contacting a client. */
export function OutcomeSheet({ clientId, name, policy, isCall, onClose }: Props) {
  const today = useToday();
  const [paying, setPaying] = useState<ChasedPolicy | null>(null);
  const answer = useAction(async (record: () => Promise<unknown>) => {
    await record();
    onClose();
  });
  // It closes even when nothing can be written, because it covers the whole app.
  const { run: close } = useAction(async () => {
    onClose();
    if (isCall) await endCall();
  }, 'toast');

  async function promise(day: Day | null) {
    const ids = await recordPromise(policy!.id, day);
    const said = day === null ? 'promise removed' : `promised for ${formatDay(day)}`;
    const warning = day === null ? null : promiseWarning(policy!, day, today);
    showToast(`${name}: ${said}. ${warning ?? ''}`.trim(), {
      label: 'Undo',
      run: () => removeActivity(ids),
    });
    onClose();
  }
  const noAnswer = () => recordNoAnswer({ clientId, policyNo: policy?.policyNo ?? null });
  const button = (icon: GlyphName, label: string, onPress: () => unknown) => (
    <ActionButton className="grow" look="outlined" {...{ icon, label, onPress }} />
  );
  return (
    <SlideSheet title={isCall ? 'How did the call go?' : 'Outcome'} onClose={close}>
      {policy ? <PolicyHeading policy={policy} /> : <Txt kind="heading">{name}</Txt>}
      {policy && (
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {policy.status === 'InForce' && policy.fup !== null && (
            <Txt kind="title" colour="brand" isFigure>
              {formatMoney(dueOf(policy, today).total)}
            </Txt>
          )}
          <DueTags policy={policy} today={today} />
        </View>
      )}
      <Notice tone="bad" message={answer.error} />
      <View className="flex-row flex-wrap gap-2">
        {button('call-outline', 'No answer', () => answer.run(noAnswer))}
        {isCall && button('chatbubbles-outline', 'Spoke', close)}
        {policy &&
          takesPremiums(policy) &&
          button('checkmark-circle-outline', 'Paid', () => setPaying(policy))}
      </View>
      {policy && canBeChased(policy) && <PromiseFields policy={policy} onPromise={promise} />}
      {policy && policy.promisedFor !== null && (
        <ActionButton
          look="plain"
          label="Remove the promise"
          onPress={() => answer.run(() => promise(null))}
        />
      )}
      {isCall && (
        <ActionButton look="plain" label="I did not call" onPress={() => answer.run(dropCall)} />
      )}
      {paying && <MarkPaidSheet policy={paying} onPaid={close} onClose={() => setPaying(null)} />}
    </SlideSheet>
  );
}
