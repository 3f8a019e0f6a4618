export { loadDueTotals as inspectDue } from '@/services/due-service';
