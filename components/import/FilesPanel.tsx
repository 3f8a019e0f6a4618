import { useState } from 'react';
import { View } from 'react-native';
import { fileLine, gatheredLines } from '@/rules/import/sync/file-wording';
import type { ReadFile } from '@/types/sync-types';
import { ActionButton, GlyphDisc, Panel, Txt, type GlyphName } from '../kit';

export const FILE_ICONS: Record<ReadFile['kind'], GlyphName> = {
  dueList: 'calendar-outline',
  commissionBill: 'receipt-outline',
  policies: 'grid-outline',
};

/** Which lists, bills and registers were chosen, and whether each proved itself complete. */
export function FilesPanel({ files }: { files: ReadFile[] }) {
  const [showsEach, setShowsEach] = useState(files.length <= 2);
  const lines = showsEach ? files.map(fileLine) : gatheredLines(files);
  return (
    <Panel>
      {lines.map(({ kind, title, detail, proof }, index) => (
        <View key={index} testID="import-file" className="flex-row gap-3">
          <GlyphDisc name={FILE_ICONS[kind]} />
          <View className="flex-1">
            <Txt kind="strong">{title}</Txt>
            <Txt kind="small" colour="muted" isFigure>
              {detail}
            </Txt>
            {proof && (
              <Txt kind="small" colour={proof.isSound ? 'good' : 'warn'}>
                {proof.text}
              </Txt>
            )}
          </View>
        </View>
      ))}
      {lines.length < files.length && (
        <ActionButton look="plain" label="Show each file" onPress={() => setShowsEach(true)} />
      )}
    </Panel>
  );
}
