import { useNavigation } from '@react-navigation/native';
import { CalculatorPage } from '@/components/calculator/CalculatorPage';
import { IconAction } from '@/components/kit';

export function CalculatorScreen() {
  const navigation = useNavigation();
  return (
    <CalculatorPage
      title="Calculator"
      actions={
        <>
          <IconAction
            icon="bookmarks-outline"
            label="Saved quotes"
            colour="on-hero"
            onPress={() => navigation.navigate('SavedQuotes')}
          />
          <IconAction
            icon="options-outline"
            label="Plan rates"
            colour="on-hero"
            onPress={() => navigation.navigate('PlanRates')}
          />
        </>
      }
    />
  );
}
