import { useNavigation } from '@react-navigation/native';
import { calendarMonth } from '@/rules/periods';
import type { HomeFigures } from '@/services/home-service';
import { useToday } from '@/stores/book-store';
import { formatCounted, formatMoney, formatPolicies } from '@/utils/format';
import { FigureTile, TileGrid } from '../kit';

export function HomeTiles({ figures }: { figures: HomeFigures }) {
  const navigation = useNavigation();
  const today = useToday();
  const { due, birthdays, lapsed, newPolicies, newSumAssured } = figures;
  return (
    <TileGrid>
      <FigureTile
        icon="wallet-outline"
        tone="warn"
        label="Premium due"
        value={formatPolicies(due.count)}
        note={formatMoney(due.premium)}
        onPress={() => navigation.navigate('PremiumDue')}
      />
      <FigureTile
        icon="gift-outline"
        label="Birthdays today"
        value={formatCounted(birthdays, 'client')}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Reminders', params: { show: 'birthdays' } })
        }
      />
      <FigureTile
        icon="alert-circle-outline"
        tone="bad"
        label="Lapsed"
        value={formatPolicies(lapsed)}
        onPress={() => navigation.navigate('Lapsed')}
      />
      <FigureTile
        icon="trending-up-outline"
        tone="good"
        label="New business this month"
        value={formatPolicies(newPolicies)}
        note={`${formatMoney(newSumAssured)} assured`}
        onPress={() => navigation.navigate('Insight', { range: calendarMonth(today) })}
      />
    </TileGrid>
  );
}
