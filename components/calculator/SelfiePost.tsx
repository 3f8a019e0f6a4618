import { useRef, useState } from 'react';
import { Image, View } from 'react-native';
import { shareFile } from '@/device/file-sharing';
import { capturePng } from '@/device/view-capture';
import { useAction } from '@/hooks/useAction';
import { useClientVoice } from '@/hooks/useClientVoice';
import { quoteWords } from '@/rules/calculator/quote-wording';
import type { Language } from '@/types/language-types';
import type { QuoteFigures } from '@/types/quote-types';
import { ActionButton, Notice, Txt } from '../kit';

interface Props {
  photo: string;
  /** The figures alone: a post is public, and the client's name stays off it. */
  quote: QuoteFigures;
  language: Language | null;
  onRetake(): void;
}

/** The picture as it will be posted. */
export function SelfiePost({ photo, quote, language, onRetake }: Props) {
  const post = useRef<View>(null);
  const [isDrawn, setDrawn] = useState(false);
  const { voice, signature, error } = useClientVoice(language);
  const share = useAction(async () =>
    shareFile(`plan-${quote.planNo}.png`, await capturePng(post.current!), 'image/png')
  );
  if (!voice) return <Notice tone="bad" message={error} />;
  const { title, premium, cover, terms, shortfall } = quoteWords(quote, voice);
  const smallPrint = [
    cover.join(': '),
    terms.map((term) => term.join(': ')).join(' · '),
    shortfall,
    voice.say('postNote'),
  ].filter(Boolean);
  return (
    <>
      <View ref={post} collapsable={false} testID="selfie-post" className="bg-hero-to">
        <Image
          accessibilityLabel="Your selfie"
          source={{ uri: photo }}
          fadeDuration={0}
          style={{ width: '100%', aspectRatio: 1 }}
          onLoad={() => setDrawn(true)}
        />
        <View className="items-center gap-1 p-4">
          <Txt kind="strong" colour="on-hero" className="text-center">
            {`${title}\n${premium[0]}`}
          </Txt>
          <Txt kind="hero" colour="on-hero" className="text-center">
            {premium[1]}
          </Txt>
          <Txt kind="small" colour="on-hero-soft" className="text-center">
            {smallPrint.join('\n')}
          </Txt>
          <Txt kind="label" colour="on-hero" className="text-center">
            {signature}
          </Txt>
        </View>
      </View>
      <Notice tone="bad" message={share.error} />
      <View className="flex-row gap-2">
        <ActionButton look="outlined" label="Retake" onPress={onRetake} />
        <ActionButton
          className="flex-1"
          icon="share-social-outline"
          label="Share picture"
          disabled={!isDrawn}
          isBusy={share.isBusy}
          onPress={share.run}
        />
      </View>
      <Txt kind="small" colour="muted" className="text-center">
        Choose Facebook, or any other app, in the share sheet.
      </Txt>
    </>
  );
}
