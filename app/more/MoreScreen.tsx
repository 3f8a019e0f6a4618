import { useNavigation } from '@react-navigation/native';
import { MenuGroup, MenuRow, Page } from '@/components/kit';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { StorageNotice } from '@/components/StorageNotice';
import { useDrawAhead } from '@/hooks/useDrawAhead';
import { formatLastBackup } from '@/rules/backup/backup-text';
import { useProfile, useToday } from '@/stores/book-store';

const GROUPS = [
  {
    title: 'Business',
    rows: [
      ['PremiumDue', 'wallet-outline', 'Premium due'],
      ['Lapsed', 'alert-circle-outline', 'Lapsed policies'],
      ['Insight', 'stats-chart-outline', 'Business insight'],
      ['Bills', 'receipt-outline', 'Check my bill'],
      ['Targets', 'flag-outline', 'Targets'],
      ['Plotter', 'trending-up-outline', 'NB plotter'],
    ],
  },
  {
    title: 'Book',
    rows: [
      ['Import', 'sync-outline', 'Import or sync'],
      ['Changes', 'sparkles-outline', 'Changed since last sync'],
      ['Backup', 'archive-outline', 'Backup and restore'],
    ],
  },
  {
    title: 'Clients',
    rows: [
      ['Clients', 'people-outline', 'Clients'],
      ['FindPhones', 'call-outline', 'Find phone numbers'],
      ['Outbox', 'paper-plane-outline', 'SMS outbox'],
      ['SavedQuotes', 'bookmark-outline', 'Saved quotes'],
      ['Brochures', 'book-outline', 'Brochures'],
      ['Utilities', 'globe-outline', 'Online utilities'],
    ],
  },
  {
    title: 'Set-up',
    rows: [
      ['CommissionRates', 'cash-outline', 'Commission rates'],
      ['Templates', 'chatbox-ellipses-outline', 'Message templates'],
      ['Settings', 'settings-outline', 'Settings'],
    ],
  },
] as const;

const OPENED_NEXT = ['Insight'] as const;

export function MoreScreen() {
  useDrawAhead(OPENED_NEXT);
  const navigation = useNavigation();
  const lastBackup = formatLastBackup(useProfile().lastBackupAt, useToday());
  return (
    <Page title="More">
      <ProfileCard onPress={() => navigation.navigate('Settings')} />
      <StorageNotice />
      {GROUPS.map(({ title, rows }) => (
        <MenuGroup key={title} title={title}>
          {rows.map(([route, icon, label]) => (
            <MenuRow
              key={route}
              icon={icon}
              label={label}
              hint={route === 'Backup' ? lastBackup : undefined}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </MenuGroup>
      ))}
    </Page>
  );
}
