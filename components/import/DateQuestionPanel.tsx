import { answerDateOrder } from '@/stores/import-store';
import type { DateQuestion } from '@/types/table-types';
import { formatDay } from '@/utils/format';
import { Chip, ChipWrap, Panel, Txt } from '../kit';
import { View } from 'react-native';

export function DateQuestionPanel({ question }: { question: DateQuestion }) {
  const { table, example, answer } = question;
  const asked = `Which day is ${example}?`;
  return (
    <Panel title={asked}>
      <Txt colour="muted">{`Every date in ${table} can be read two ways. Your answer holds for all of them.`}</Txt>
      <View role="radiogroup" aria-label={asked}>
        <ChipWrap>
          {(['dayFirst', 'monthFirst'] as const).map((order) => (
            <Chip
              key={order}
              role="radio"
              label={formatDay(question[order])}
              isOn={answer === order}
              onPress={() => answerDateOrder(table, order)}
            />
          ))}
        </ChipWrap>
      </View>
    </Panel>
  );
}
