import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useBookQuery } from '@/hooks/useBookQuery';
import { formatLastContact } from '@/rules/due/activity-text';
import { loadToday } from '@/services/due/today-service';
import { useProfile, useToday } from '@/stores/book-store';
import { formatCount, formatMoney } from '@/utils/format';
import { DueNoticeSheet } from '../due/DueNoticeSheet';
import { ActionButton, CardLine, Loaded, MenuGroup, Tap, Txt } from '../kit';

/** The few clients who cannot wait, each a tap from their quote. */
export function TodayList() {
  const navigation = useNavigation();
  const today = useToday();
  const urgent = useBookQuery(loadToday, today, useProfile().leadDays);
  const [quoted, setQuoted] = useState<string | null>(null);
  return (
    <MenuGroup title="Today">
      <Loaded query={urgent}>
        {({ rows, count }) => (
          <>
            {count === 0 && (
              <Txt colour="muted" className="py-3">
                No promise, due date or deadline needs you today.
              </Txt>
            )}
            {rows.map(({ policy, amount, label, tone, lastContact }, index) => (
              <Tap
                key={policy.id}
                testID="today-row"
                role="button"
                accessibilityHint="Opens the quote"
                onPress={() => setQuoted(policy.id)}
                className={`min-h-14 justify-center gap-0.5 border-line py-2 active:opacity-60 ${index > 0 ? 'border-t' : ''}`}>
                <CardLine>
                  <Txt kind="strong" numberOfLines={1} className="flex-1">
                    {policy.holderName}
                  </Txt>
                  <Txt kind="strong" isFigure>
                    {amount !== null && formatMoney(amount)}
                  </Txt>
                </CardLine>
                <View className="flex-row flex-wrap justify-between gap-x-2">
                  <Txt kind="label" colour={tone}>
                    {label}
                  </Txt>
                  <Txt kind="small" colour="muted">
                    {formatLastContact(lastContact, today)}
                  </Txt>
                </View>
              </Tap>
            ))}
            {count > rows.length && (
              <ActionButton
                look="plain"
                label={`See all ${formatCount(count)}`}
                onPress={() => navigation.navigate('PremiumDue', { filters: ['Urgent'] })}
              />
            )}
          </>
        )}
      </Loaded>
      {quoted && <DueNoticeSheet policyId={quoted} onClose={() => setQuoted(null)} />}
    </MenuGroup>
  );
}
