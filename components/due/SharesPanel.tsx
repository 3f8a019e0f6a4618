import { useBookQuery } from '@/hooks/useBookQuery';
import { loadChasedPolicy } from '@/services/due/due-service';
import { useToday } from '@/stores/book-store';
import { HistoryPanel } from './HistoryPanel';

export function SharesPanel({ policyId }: { policyId: string }) {
  const policy = useBookQuery(loadChasedPolicy, policyId, useToday()).data;
  return policy && <HistoryPanel clientId={policy.clientId} policyNo={policy.policyNo} />;
}
