import { View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { formatPercent, formatSold, formatYears } from '@/rules/insight/rate-bands';
import { BAND_YEARS } from '@/rules/policies/commission';
import { formatPlanName, formatPolicies } from '@/rules/policies/policy-text';
import { takeOffers } from '@/services/insight/rate-service';
import { showToast } from '@/stores/toast-store';
import type { RateOffer } from '@/types/bill-types';
import { formatCounted } from '@/utils/format';
import { ActionButton, StripeCard, Txt } from '../kit';

interface ButtonProps {
  offers: RateOffer[];
  label: string;
  look?: 'outlined';
}

export function TakeOffersButton({ offers, ...button }: ButtonProps) {
  const take = useAction(async () => {
    await takeOffers(offers);
    showToast('Saved in Commission rates.');
  }, 'toast');
  return <ActionButton {...button} isBusy={take.isBusy} onPress={take.run} />;
}

/** A rate that a plan's rows agree on. */
export function OfferCard({ offer }: { offer: RateOffer }) {
  const { fromYear, toYear } = BAND_YEARS[offer.band];
  const percent = `${formatPercent(offer.basisPoints)}%`;
  const scope = [formatYears(fromYear, toYear), formatSold(offer.soldFrom, offer.soldBefore)];
  const evidence =
    offer.rows === 1
      ? `Only one row pays ${percent}, so it could also be a slip.`
      : `${formatCounted(offer.rows, 'row')} pay ${percent}.`;
  return (
    <StripeCard testID="rate-offer" tone="brand">
      <Txt kind="heading">{formatPlanName(offer.planNo)}</Txt>
      <Txt kind="small" colour="muted">
        {scope.filter(Boolean).join(', ')}
      </Txt>
      <Txt>
        {`${evidence} Using it clears ${formatCounted(offer.clears, 'difference')}.`}
        {offer.policyNos.length > 0 &&
          ` It replaces the due list’s rate on ${formatPolicies(offer.policyNos.length)}.`}
      </Txt>
      <View className="pt-1">
        <TakeOffersButton look="outlined" label={`Use ${percent}`} offers={[offer]} />
      </View>
    </StripeCard>
  );
}
