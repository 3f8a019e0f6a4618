export { loadDueTotals as inspectDue } from '@/services/due/due-service';
