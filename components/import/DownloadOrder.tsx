import { View } from 'react-native';
import { downloadName, downloadText, orderText } from '@/rules/import/sync/file-wording';
import { answerNewerList } from '@/stores/import-store';
import type { DownloadOrder } from '@/types/sync-types';
import { formatMonth } from '@/utils/format';
import { ActionButton, Chip, ChipWrap, Notice, Panel, Txt } from '../kit';

/** Asks which of two downloads of a month's list is the newer. */
export function DownloadOrderPanel({ order }: { order: DownloadOrder }) {
  const { key, month, lists, newer, basis } = order;
  const asked = `Which ${formatMonth(month)} due list did you download last?`;
  return (
    <Panel title={asked}>
      <Txt colour="muted">
        Neither says when it was drawn. The later one decides who has paid, and whose payment has
        bounced.
      </Txt>
      <View role="radiogroup" aria-label={asked} className="gap-2">
        {lists.map((list) => (
          <View key={list.digest}>
            <ChipWrap>
              <Chip
                role="radio"
                label={downloadName(list, order)}
                isOn={basis !== null && newer === list.digest}
                onPress={() => answerNewerList(key, list.digest)}
              />
            </ChipWrap>
            <Txt kind="small" colour="muted" isFigure>
              {downloadText(list)}
            </Txt>
          </View>
        ))}
      </View>
    </Panel>
  );
}

/** Says which of the two the files show to be the newer, and lets the agent say otherwise. */
export function DownloadOrderNotice({ order }: { order: DownloadOrder }) {
  const older = order.lists.find(({ digest }) => digest !== order.newer)!;
  return (
    <Notice message={orderText(order)}>
      <ActionButton
        look="plain"
        label="No, the other is newer"
        onPress={() => answerNewerList(order.key, older.digest)}
      />
    </Notice>
  );
}
