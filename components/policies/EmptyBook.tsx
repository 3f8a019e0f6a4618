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
      hint="Use the agent portal’s Premium Due Lists and commission bills, or your own register. They stay on this phone.">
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
