import { useNavigation } from '@react-navigation/native';
import { BackupPrompt } from '@/components/backup/BackupPrompt';
import { AdSlot } from '@/components/home/AdSlot';
import { HomeTiles } from '@/components/home/HomeTiles';
import { MissingFilesLine } from '@/components/home/MissingFilesLine';
import { TodayList } from '@/components/home/TodayList';
import { HeroAmount, Loaded, MenuGroup, MenuRow, Page } from '@/components/kit';
import { EmptyBook } from '@/components/policies/EmptyBook';
import { SampleBanner } from '@/components/policies/SampleBanner';
import { useBookQuery } from '@/hooks/useBookQuery';
import { formatLastSync, formatPolicies } from '@/rules/policies/policy-text';
import { loadHome } from '@/services/home/home-service';
import { useProfile, useToday } from '@/stores/book-store';
import { addDays } from '@/utils/days';
import { formatDay, formatMoney } from '@/utils/format';

export function HomeScreen() {
  const navigation = useNavigation();
  const { name, leadDays, lastSyncAt } = useProfile();
  const today = useToday();
  const home = useBookQuery(loadHome, today, leadDays);
  return (
    <Page
      title="Home"
      subtitle={`${name} · ${formatDay(today)}`}
      hero={
        home.data?.policies !== 0 && (
          <HeroAmount
            label={`To collect by ${formatDay(addDays(today, leadDays))}`}
            value={home.data ? formatMoney(home.data.due.premium) : '—'}
          />
        )
      }
      footer={<AdSlot />}>
      <Loaded query={home}>
        {(figures) =>
          figures.policies === 0 ? (
            <EmptyBook />
          ) : (
            <>
              {figures.samples > 0 && <SampleBanner />}
              {figures.missing.hasAny && <MissingFilesLine message={figures.missing.message} />}
              <HomeTiles figures={figures} />
              <TodayList />
              <BackupPrompt />
              <MenuGroup>
                <MenuRow
                  icon="sync-outline"
                  label="Sync your book"
                  hint={[
                    formatLastSync(lastSyncAt),
                    !figures.missing.hasAny && figures.missing.message,
                  ]
                    .filter(Boolean)
                    .join('. ')}
                  onPress={() => navigation.navigate('Import')}
                />
                <MenuRow
                  icon="swap-vertical-outline"
                  label="Changed since last sync"
                  hint={`${formatPolicies(figures.changed)} new or paid`}
                  onPress={() => navigation.navigate('Changes')}
                />
              </MenuGroup>
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
