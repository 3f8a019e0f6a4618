import { Image, View } from 'react-native';
import { GlyphDisc, Txt, type GlyphName } from '../kit';

const POINTS: [icon: GlyphName, title: string, detail: string][] = [
  ['wallet-outline', 'See who owes what', 'From the portal’s due lists and bills.'],
  ['logo-whatsapp', 'Remind them in three taps', 'In each client’s own language.'],
  ['lock-closed-outline', 'Offline and private', 'Client data leaves only when you send it.'],
];

const MARK = { width: 96, height: 96, marginVertical: -12 };

export const AppMark = () => (
  <Image aria-hidden source={require('@/assets/mark.png')} style={MARK} />
);

export function WelcomePoints() {
  return POINTS.map(([icon, title, detail]) => (
    <View key={title} className="flex-row items-center gap-3">
      <GlyphDisc name={icon} />
      <View className="flex-1">
        <Txt kind="strong">{title}</Txt>
        <Txt kind="small" colour="muted">
          {detail}
        </Txt>
      </View>
    </View>
  ));
}
