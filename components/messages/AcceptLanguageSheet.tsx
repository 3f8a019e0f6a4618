import { useAction } from '@/hooks/useAction';
import { useBookQuery } from '@/hooks/useBookQuery';
import { LANGUAGE_NAMES } from '@/rules/messages/languages';
import { acceptLanguage, loadTemplates } from '@/services/messages/template-service';
import type { Language } from '@/types/language-types';
import { ActionButton, Loaded, Notice, SlideSheet } from '../kit';
import { WordingList } from './WordingList';

export const modelWrittenNote = (language: Language) =>
  `This ${LANGUAGE_NAMES[language].english} was written by an AI model, and no native speaker has checked it.`;

interface Props {
  language: Language;
  /** The caller closes the sheet. A failure shows in it. */
  onAccepted(): unknown;
  onClose(): void;
}

/** Has the agent read a language before any client does. */
export function AcceptLanguageSheet({ language, onAccepted, onClose }: Props) {
  const query = useBookQuery(loadTemplates);
  const { english } = LANGUAGE_NAMES[language];
  const accept = useAction(() => acceptLanguage(language).then(onAccepted));
  return (
    <SlideSheet
      title={`Read the ${english} first`}
      onClose={onClose}
      footer={
        <>
          <Notice tone="bad" message={accept.error} />
          <ActionButton
            label={`Accept and use ${english}`}
            disabled={!query.data}
            isBusy={accept.isBusy}
            onPress={accept.run}
          />
        </>
      }>
      <Notice
        tone="warn"
        message={`${modelWrittenNote(language)} Read it before your clients do, and tap any part to change it.`}
      />
      <Loaded query={query}>
        {(templates) => <WordingList language={language} templates={templates} />}
      </Loaded>
    </SlideSheet>
  );
}
