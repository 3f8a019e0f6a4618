import { View } from 'react-native';
import { GlyphDisc, Panel, Txt } from '../kit';
import { FILE_ICONS } from './FilesPanel';

const DOWNLOADS = [
  { kind: 'dueList', name: 'Premium Due List', hint: 'Every month. It says who owes what.' },
  { kind: 'commissionBill', name: 'Commission bill', hint: 'Twice a month. It says who has paid.' },
] as const;

export function DownloadsPanel() {
  return (
    <Panel title="Download two PDFs from the agent portal">
      {DOWNLOADS.map(({ kind, name, hint }) => (
        <View key={kind} className="flex-row items-center gap-3">
          <GlyphDisc name={FILE_ICONS[kind]} />
          <View className="flex-1">
            <Txt kind="strong">{name}</Txt>
            <Txt kind="small" colour="muted">
              {hint}
            </Txt>
          </View>
        </View>
      ))}
      <Txt kind="small" colour="muted">
        Choose many at once, in any order: a year of both builds your book. Your own register, in
        Excel or CSV, adds phones and birthdays. Nothing is saved until you confirm.
      </Txt>
    </Panel>
  );
}
