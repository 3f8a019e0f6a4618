import { View } from 'react-native';
import { useBookQuery } from '@/hooks/useBookQuery';
import { SHARED_LABELS } from '@/rules/due/due-text';
import { listShares } from '@/services/due/due-notice-service';
import { formatMoment, formatMoney } from '@/utils/format';
import { CardLine, Notice, Panel, Txt } from '../kit';

export function SharesPanel({ policyId }: { policyId: string }) {
  const { data: shares, error } = useBookQuery(listShares, policyId);
  if (!shares?.length) return <Notice tone="bad" message={error} />;
  return (
    <Panel title="Quotes shared">
      {shares.map(({ id, channel, sharedAt, amount }) => (
        <CardLine key={id}>
          <View testID="share-record" className="shrink">
            <Txt>{SHARED_LABELS[channel]}</Txt>
            <Txt kind="small" colour="muted" isFigure>
              {formatMoment(sharedAt)}
            </Txt>
          </View>
          <Txt kind="strong" isFigure>
            {amount === null ? 'Revival' : formatMoney(amount)}
          </Txt>
        </CardLine>
      ))}
    </Panel>
  );
}
