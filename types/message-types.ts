import type { Day } from './policy-types';
import type { AgentProfile, Language } from './profile-types';

export const MESSAGE_KINDS = ['Due', 'Maturity', 'Birthday'] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

export type Templates = Record<Language, Record<MessageKind, string>>;

export interface MessageContext {
  profile: Pick<AgentProfile, 'name' | 'signature' | 'language'>;
  templates: Templates;
  today: Day;
}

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
