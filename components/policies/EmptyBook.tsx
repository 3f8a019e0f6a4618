import { useNavigation } from '@react-navigation/native';
import { useAction } from '@/hooks/useAction';
import { addSampleBook } from '@/services/policies/sample-service';
import { useToday } from '@/stores/book-store';
import { ActionButton, BlankState } from '../kit';

export function EmptyBook() {
  const navigation = useNavigation();
  const today = useToday();
  const trySample = useAction(() => addSampleBook(today), 'toast');
  return (
    <BlankState
      icon="documents-outline"
      title="No policies yet — import your file."
      hint="Use the CSV or zip from the agent portal. It stays on this phone.">
      <ActionButton
        icon="cloud-download-outline"
        label="Import policies"
        onPress={() => navigation.navigate('Import')}
      />
      <ActionButton
        look="outlined"
        label="Try a sample book"
        isBusy={trySample.isBusy}
        onPress={trySample.run}
      />
    </BlankState>
  );
}
