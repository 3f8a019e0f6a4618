import { openLink } from './links';

/** WhatsApp's own scheme fails where the app is missing; a wa.me link would open a web page. */
export const openWhatsApp = (phone: string, text: string) =>
  openLink(
    `whatsapp://send?phone=${phone.slice(1)}&text=${encodeURIComponent(text)}`,
    'WhatsApp is not on this phone.'
  );
