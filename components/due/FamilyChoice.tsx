import { Pressable, View } from 'react-native';
import type { DueNoticeDraft } from '@/hooks/useDueNoticeDraft';
import { dueOf } from '@/rules/due/dues';
import { formatCount, formatCounted, formatMoney } from '@/utils/format';
import { toggled } from '@/utils/lists';
import { Glyph, ToggleRow, Txt } from '../kit';

/** Off until the agent turns it on: people who share a number may not share their affairs. */
export function FamilyChoice({
  draft: { quote, choice, worded, choose },
}: {
  draft: DueNoticeDraft;
}) {
  const { family, familyLeftOut, today } = quote;
  if (family.length === 0) return null;
  const isOn = worded.policies.length > 1;
  return (
    <View>
      <ToggleRow
        label="Family quote"
        hint={`${formatCounted(family.length + familyLeftOut, 'other due policy has', 'other due policies have')} this phone number`}
        value={isOn}
        onChange={(turnsOn) => choose({ familyIds: turnsOn ? family.map(({ id }) => id) : [] })}
      />
      {isOn &&
        family.map((member) => {
          const isChosen = choice.familyIds.includes(member.id);
          return (
            <Pressable
              key={member.id}
              role="checkbox"
              aria-checked={isChosen}
              onPress={() => choose({ familyIds: toggled(choice.familyIds, member.id) })}
              className="min-h-11 flex-row items-center gap-2 active:opacity-60">
              <Glyph name={isChosen ? 'checkbox' : 'square-outline'} colour="brand" size={22} />
              <View className="flex-1">
                <Txt>{member.holderName}</Txt>
                <Txt kind="small" colour="muted" isFigure>
                  {member.policyNo}
                </Txt>
              </View>
              <Txt kind="strong" isFigure>
                {formatMoney(dueOf(member, today).total)}
              </Txt>
            </Pressable>
          );
        })}
      {isOn && familyLeftOut > 0 && (
        <Txt kind="small" colour="muted">
          {`One quote holds ${family.length + 1} policies. Send the other ${formatCount(familyLeftOut)} from the list.`}
        </Txt>
      )}
    </View>
  );
}
