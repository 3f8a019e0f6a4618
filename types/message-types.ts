import type { Language } from './language-types';
import type { Day, PolicyFacts } from './policy-types';
import type { AgentProfile } from './profile-types';

/** Collected is the due message of a premium that a bank or an employer hands over. */
export const TEMPLATE_KINDS = [
  'Due',
  'Collected',
  'Family',
  'Revival',
  'Thanks',
  'Maturity',
  'Benefit',
  'Birthday',
  'EarlyBirthday',
] as const;
export type TemplateKind = (typeof TEMPLATE_KINDS)[number];

/** What the agent has written in place of the bundled wording, by language and phrase. */
export type Templates = Partial<Record<Language, Partial<Record<string, string>>>>;

export interface MessageContext {
  profile: Pick<AgentProfile, 'name' | 'signature' | 'language' | 'acceptedLanguages' | 'howToPay'>;
  templates: Templates;
  today: Day;
}

export type Addressee = PolicyFacts & { isSample?: boolean; language?: Language | null };

/** What a message is about. */
export type Occasion = { policy: Addressee } & (
  | {
      kind: 'Due';
      /** The other policies that the same message covers. */
      family?: readonly Addressee[];
    }
  | {
      kind: 'Thanks';
      /** The due dates of the installments that were paid. `policy` is as it stands after them. */
      paid: readonly Day[];
    }
  | { kind: 'Maturity' | 'Benefit' | 'Birthday'; eventDate: Day }
  | {
      /** An SMS that the insurer answers only from the client's own phone. */
      kind: 'Enquiry';
      number: string;
      enquiry: string;
    }
);

export const TEXT_CHANNELS = ['WhatsApp', 'SMS', 'Email', 'Other', 'Copy'] as const;
export type TextChannel = (typeof TEXT_CHANNELS)[number];

export const CHANNELS = [...TEXT_CHANNELS, 'PDF', 'Image'] as const;
export type Channel = (typeof CHANNELS)[number];

/** A message that is ready to hand to another app. */
export interface Outgoing {
  text: string;
  /** The same message as it goes by SMS. */
  sms: string;
  subject: string;
  phone: string | null;
  email: string | null;
}
