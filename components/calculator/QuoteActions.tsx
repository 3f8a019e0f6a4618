import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { sharePdf } from '@/device/printing';
import { copyText, shareText } from '@/device/text-sharing';
import { useAction } from '@/hooks/useAction';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useClientVoice } from '@/hooks/useClientVoice';
import { quoteMessage } from '@/rules/calculator/quote-wording';
import { quoteDocument } from '@/services/calculator/quote-document';
import { isQuoteSaved, saveQuote } from '@/services/calculator/quote-service';
import { showToast } from '@/stores/toast-store';
import type { Language } from '@/types/language-types';
import type { Quote } from '@/types/quote-types';
import { toIsoDay } from '@/utils/days';
import { ActionButton, Notice } from '../kit';
import { LanguageChooser } from '../messages/LanguageChooser';

export function QuoteActions({ quote }: { quote: Quote }) {
  const navigation = useNavigation();
  const [language, setLanguage] = useState<Language | null>(null);
  const { voice, signature, error } = useClientVoice(language);
  const isSaved = useBookQuery(isQuoteSaved, quote.id).data;
  const save = useAction(() => saveQuote(quote));
  const pdf = useAction(() =>
    sharePdf(
      `quote-${quote.planNo}-${toIsoDay(quote.quotedOn)}`,
      quoteDocument(quote, signature, voice!)
    )
  );
  const share = useAction(() =>
    shareText(quoteMessage(quote, signature, voice!), voice!.say('quoteTitle'))
  );
  const copy = useAction(async () => {
    await copyText(quoteMessage(quote, signature, voice!));
    showToast('The quote is copied.');
  }, 'toast');

  return (
    <View className="gap-2">
      <LanguageChooser label="Share in" chosen={language} onPick={setLanguage} />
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
          disabled={!voice}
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
          onPress={() => navigation.navigate('Selfie', { quote, language })}
        />
        <ActionButton
          look="outlined"
          icon="share-social-outline"
          label="Share"
          className="w-28"
          disabled={!voice}
          onPress={share.run}
        />
      </View>
      <Notice tone="bad" message={error ?? save.error ?? pdf.error} />
      <Notice tone="bad" message={share.error}>
        <ActionButton look="plain" label="Copy the text" onPress={copy.run} />
      </Notice>
    </View>
  );
}
