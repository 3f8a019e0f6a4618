import { View } from 'react-native';
import { formatLastSync } from '@/rules/policies/policy-text';
import { useProfile } from '@/stores/book-store';
import { CARD_SHADOW, Glyph, Tap, Txt } from '../kit';

export function ProfileCard({ onPress }: { onPress(): void }) {
  const { name, agentCode, lastSyncAt } = useProfile();
  return (
    <Tap
      role="button"
      accessibilityHint="Opens your profile"
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-2xl bg-card py-4 pl-4 pr-3 active:opacity-60"
      style={CARD_SHADOW}>
      <View className="h-14 w-14 items-center justify-center rounded-full bg-brand">
        <Glyph name="person" size={26} colour="on-brand" />
      </View>
      <View className="flex-1">
        <Txt kind="heading">{name}</Txt>
        <Txt kind="small" colour="muted">
          Agent code {agentCode}
        </Txt>
        <Txt kind="small" colour="muted">
          {formatLastSync(lastSyncAt)}
        </Txt>
      </View>
      <Glyph name="chevron-forward" size={18} />
    </Tap>
  );
}
