import { useNavigation } from '@react-navigation/native';
import { useBookQuery } from '@/hooks/useBookQuery';
import { formatPolicies } from '@/rules/policies/policy-text';
import { countCorrections } from '@/services/import/correction-service';
import { ActionButton, Notice } from '../kit';

/** Shows after an upgrade has corrected any PPT, until the agent has seen which. */
export function CorrectedPptNotice() {
  const navigation = useNavigation();
  const count = useBookQuery(countCorrections).data;
  if (!count) return null;
  return (
    <Notice
      message={`This update corrected the PPT or maturity date of ${formatPolicies(count)}, to what their plans allow.`}>
      <ActionButton
        look="plain"
        label="See which"
        onPress={() => navigation.navigate('CorrectedPpts')}
      />
    </Notice>
  );
}
