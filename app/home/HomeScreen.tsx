import { BackupPrompt } from '@/components/backup/BackupPrompt';
import { AdSlot } from '@/components/home/AdSlot';
import { HomeTiles } from '@/components/home/HomeTiles';
import { MissingFilesLine } from '@/components/home/MissingFilesLine';
import { SyncRows } from '@/components/home/SyncRows';
import { TodayList } from '@/components/home/TodayList';
import { CorrectedPptNotice } from '@/components/import/CorrectedPptNotice';
import { HeroAmount, Later, Loaded, Page } from '@/components/kit';
import { EmptyBook } from '@/components/policies/EmptyBook';
import { SampleBanner } from '@/components/policies/SampleBanner';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useDrawAhead } from '@/hooks/useDrawAhead';
import { loadHome, type HomeFigures } from '@/services/home/home-service';
import { useProfile, useToday } from '@/stores/book-store';
import { addDays } from '@/utils/days';
import { formatDay, formatMoney } from '@/utils/format';

const OPENED_NEXT = ['PremiumDue', 'Policies'] as const;

function HomeBody({ figures }: { figures: HomeFigures }) {
  useDrawAhead(OPENED_NEXT);
  // An agent who keeps a register, and has never used the portal's files, is told more quietly.
  const { hasAny, message } = figures.missing;
  return (
    <>
      {figures.samples > 0 && <SampleBanner />}
      <Later>
        <CorrectedPptNotice />
      </Later>
      {hasAny && <MissingFilesLine message={message} />}
      <HomeTiles figures={figures} />
      <Later>
        <TodayList />
        <BackupPrompt />
        <SyncRows note={hasAny ? null : message} />
      </Later>
    </>
  );
}

export function HomeScreen() {
  const { name, leadDays } = useProfile();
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
        {(figures) => (figures.policies === 0 ? <EmptyBook /> : <HomeBody figures={figures} />)}
      </Loaded>
    </Page>
  );
}
