import { NOT_KNOWN } from '@/constants/labels';
import type { FamilyFigures } from '@/rules/clients/family-figures';
import { formatPolicies } from '@/rules/policies/policy-text';
import { formatMoney } from '@/utils/format';
import { FigureTile, TileGrid } from '../kit';

export function FamilyTiles({ figures }: { figures: FamilyFigures }) {
  const { cover, unknownCovers, inForceCount, yearlyPremium, arrears } = figures;
  return (
    <TileGrid>
      <FigureTile
        label="Total cover"
        value={cover === 0 && unknownCovers > 0 ? NOT_KNOWN : formatMoney(cover)}
        note={
          unknownCovers > 0
            ? `No sum assured for ${formatPolicies(unknownCovers)}`
            : `${formatPolicies(inForceCount)} in force`
        }
      />
      <FigureTile
        label="Yearly premium"
        value={formatMoney(yearlyPremium)}
        note="Still being paid"
      />
      {arrears > 0 && (
        <FigureTile label="Arrears on lapsed policies" value={formatMoney(arrears)} />
      )}
    </TileGrid>
  );
}
