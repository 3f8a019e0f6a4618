import { useRef, useState } from 'react';
import { Image, View } from 'react-native';
import { shareFile } from '@/device/file-sharing';
import { capturePng } from '@/device/view-capture';
import { useAction } from '@/hooks/useAction';
import { coverLabel, premiumLabel, quoteTitle } from '@/rules/calculator/quote-wording';
import { signatureOf } from '@/rules/messages/signature';
import { useProfile } from '@/stores/book-store';
import type { QuoteFigures } from '@/types/quote-types';
import { formatMoney } from '@/utils/format';
import { ActionButton, Notice, Txt } from '../kit';

interface Props {
  photo: string;
  /** The figures alone: a post is public, and the client's name stays off it. */
  quote: QuoteFigures;
  onRetake(): void;
}

/** The picture as it will be posted. */
export function SelfiePost({ photo, quote, onRetake }: Props) {
  const post = useRef<View>(null);
  const [isDrawn, setDrawn] = useState(false);
  const signature = signatureOf(useProfile());
  const share = useAction(async () =>
    shareFile(`plan-${quote.planNo}.png`, await capturePng(post.current!), 'image/png')
  );
  const paying = quote.mode === 'SGL' ? 'pay once' : `pay for ${quote.ppt} years`;
  const smallPrint = [
    `${coverLabel(quote)} ${formatMoney(quote.sumAssured)}`,
    `Age ${quote.age} · term ${quote.term} years · ${paying}`,
    'Taxes extra. The insurer sets the premium.',
  ];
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
            {`${quoteTitle(quote)}\n${premiumLabel(quote)}`}
          </Txt>
          <Txt kind="hero" colour="on-hero" className="text-center">
            {formatMoney(quote.installmentPremium)}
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
