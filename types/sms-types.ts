/** Android and browsers cannot tell whether the agent pressed Send, and answer Unknown. */
export type SmsOutcome = 'Sent' | 'Cancelled' | 'Unknown';

export interface SmsSender {
  /** Opens the composer with the message ready. Throws when it cannot. */
  send(phone: string, body: string): Promise<SmsOutcome>;
}
