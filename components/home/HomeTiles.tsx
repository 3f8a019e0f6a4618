import { useNavigation } from '@react-navigation/native';
import { calendarMonth } from '@/rules/insight/periods';
import type { HomeFigures } from '@/services/home/home-service';
import { useToday } from '@/stores/book-store';
import { formatCount, formatMoney } from '@/utils/format';
import { FigureTile, TileGrid } from '../kit';

export function HomeTiles({ figures }: { figures: HomeFigures }) {
  const navigation = useNavigation();
  const month = calendarMonth(useToday());
  const { due, birthdays, lapsed, newPolicies, newSumAssured } = figures;
  return (
    <TileGrid>
      <FigureTile
        icon="wallet-outline"
        tone="warn"
        label="Premium due"
        value={formatCount(due.count)}
        note={formatMoney(due.premium)}
        onPress={() => navigation.navigate('PremiumDue')}
      />
      <FigureTile
        icon="gift-outline"
        label="Birthdays today"
        value={formatCount(birthdays)}
        note="Send a greeting"
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Reminders', params: { show: 'birthdays' } })
        }
      />
      <FigureTile
        icon="alert-circle-outline"
        tone="bad"
        label="Lapsed"
        value={formatCount(lapsed)}
        note="See commission lost"
        onPress={() => navigation.navigate('Lapsed')}
      />
      <FigureTile
        icon="trending-up-outline"
        tone="good"
        label="New business"
        value={formatCount(newPolicies)}
        note={`${formatMoney(newSumAssured)} assured this month`}
        onPress={() =>
          navigation.navigate('PolicyList', {
            title: 'New business',
            filter: { docFrom: month.from, docTo: month.to },
            sort: 'newest',
          })
        }
      />
    </TileGrid>
  );
}
