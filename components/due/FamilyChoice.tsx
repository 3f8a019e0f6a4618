import { View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import type { DueNoticeDraft } from '@/hooks/useDueNoticeDraft';
import { formatChase } from '@/rules/due/activity-text';
import { DUE_FILTER_LABELS, HOLD_LABELS } from '@/rules/due/due-text';
import { dueOf } from '@/rules/due/dues';
import { joinedByDefault, MOST_JOINED } from '@/rules/due/holds';
import { promiseUrgency } from '@/rules/due/urgency';
import { formatPlan } from '@/rules/policies/policy-text';
import { setFamilyMessage } from '@/services/clients/client-service';
import type { ChasedPolicy } from '@/types/due-types';
import type { Day } from '@/types/policy-types';
import { formatCounted, formatMoney } from '@/utils/format';
import { toggled } from '@/utils/lists';
import { Glyph, Notice, Tap, ToggleRow, Txt } from '../kit';

interface MemberProps {
  member: ChasedPolicy;
  today: Day;
  isOn: boolean;
  disabled: boolean;
  onPress(): void;
}

function MemberRow({ member, today, isOn, disabled, onPress }: MemberProps) {
  const { promisedFor, paidBy, hold } = member;
  const { shared, since } = formatChase(member, today);
  const standing = [
    hold === 'Died' || hold === 'Paid' ? HOLD_LABELS[hold] : shared,
    promisedFor === null ? since : promiseUrgency(promisedFor, today).label,
    paidBy !== 'self' && DUE_FILTER_LABELS[paidBy],
  ];
  return (
    <Tap
      role="checkbox"
      aria-checked={isOn}
      disabled={disabled}
      onPress={onPress}
      className={`min-h-11 flex-row items-center gap-2 py-1 active:opacity-60 ${disabled ? 'opacity-50' : ''}`}>
      <Glyph name={isOn ? 'checkbox' : 'square-outline'} colour="brand" size={22} />
      <View className="flex-1">
        <Txt>{member.holderName}</Txt>
        <Txt kind="small" colour="muted" isFigure>
          {`${member.policyNo} · ${formatPlan(member)}`}
        </Txt>
        <Txt kind="small" colour={member.lastSent ? 'good' : 'muted'}>
          {standing.filter(Boolean).join(' · ')}
        </Txt>
      </View>
      {member.status === 'InForce' && (
        <Txt kind="strong" isFigure>
          {formatMoney(dueOf(member, today).total)}
        </Txt>
      )}
    </Tap>
  );
}

/** Off until the agent turns it on: people who share a number may not share their affairs. */
export function FamilyChoice({ draft: { notice, familyIds, pick } }: { draft: DueNoticeDraft }) {
  const { policy, family, getsFamilyMessage, today } = notice;
  const choose = useAction(async (isOn: boolean) => {
    await setFamilyMessage(policy.clientId, isOn);
    pick(isOn ? joinedByDefault({ ...notice, getsFamilyMessage: true }, false) : []);
  });
  if (family.length === 0) return null;
  const shown = family.filter(
    ({ id, clientId }) =>
      getsFamilyMessage || clientId === policy.clientId || familyIds.includes(id)
  );
  const isFull = familyIds.length >= MOST_JOINED;
  const state = policy.status === 'Lapsed' ? 'lapsed' : 'due';
  const others = `${formatCounted(family.length, 'other policy is', 'other policies are')} ${state}`;
  return (
    <View>
      <ToggleRow
        label="Family quote"
        hint={`${others}. Your choice is kept for this family.`}
        value={getsFamilyMessage}
        onChange={choose.run}
      />
      <Notice tone="bad" message={choose.error} />
      {shown.map((member) => (
        <MemberRow
          key={member.id}
          member={member}
          today={today}
          isOn={familyIds.includes(member.id)}
          disabled={isFull && !familyIds.includes(member.id)}
          onPress={() => pick(toggled(familyIds, member.id))}
        />
      ))}
      {isFull && shown.length > MOST_JOINED && (
        <Txt kind="small" colour="muted">
          {`One quote holds ${MOST_JOINED + 1} policies. The next one takes those that are left.`}
        </Txt>
      )}
    </View>
  );
}
