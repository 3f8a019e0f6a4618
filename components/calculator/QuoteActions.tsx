import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { sharePdf } from '@/device/printing';
import { copyText, shareText } from '@/device/text-sharing';
import { useAction } from '@/hooks/useAction';
import { useBookQuery } from '@/hooks/useBookQuery';
import { quoteMessage } from '@/rules/calculator/quote-wording';
import { signatureOf } from '@/rules/messages/signature';
import { quoteDocument } from '@/services/calculator/documents';
import { isQuoteSaved, saveQuote } from '@/services/calculator/quote-service';
import { useProfile } from '@/stores/book-store';
import { showToast } from '@/stores/toast-store';
import type { Quote } from '@/types/quote-types';
import { toIsoDay } from '@/utils/days';
import { ActionButton, Notice } from '../kit';

export function QuoteActions({ quote }: { quote: Quote }) {
  const navigation = useNavigation();
  const signature = signatureOf(useProfile());
  const isSaved = useBookQuery(isQuoteSaved, quote.id).data;
  const save = useAction(() => saveQuote(quote));
  const pdf = useAction(() =>
    sharePdf(`quote-${quote.planNo}-${toIsoDay(quote.quotedOn)}`, quoteDocument(quote, signature))
  );
  const share = useAction(() => shareText(quoteMessage(quote, signature), 'Premium quote'));
  const copy = useAction(async () => {
    await copyText(quoteMessage(quote, signature));
    showToast('The quote is copied.');
  }, 'toast');

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <ActionButton
          className="flex-1"
          icon={isSaved ? 'checkmark' : 'bookmark-outline'}
          label={isSaved ? 'Saved' : 'Save quote'}
          disabled={isSaved}
          isBusy={save.isBusy}
          onPress={save.run}
        />
        <ActionButton
          look="outlined"
          icon="document-text-outline"
          label="PDF"
          className="w-28"
          isBusy={pdf.isBusy}
          onPress={pdf.run}
        />
      </View>
      <View className="flex-row gap-2">
        <ActionButton
          className="flex-1"
          look="outlined"
          icon="camera-outline"
          label="Post with selfie"
          onPress={() => navigation.navigate('Selfie', { quote })}
        />
        <ActionButton
          look="outlined"
          icon="share-social-outline"
          label="Share"
          className="w-28"
          onPress={share.run}
        />
      </View>
      <Notice tone="bad" message={save.error ?? pdf.error} />
      <Notice tone="bad" message={share.error}>
        <ActionButton look="plain" label="Copy the text" onPress={copy.run} />
      </Notice>
    </View>
  );
}
