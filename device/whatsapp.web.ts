import { openLink } from './links';

export const openWhatsApp = (phone: string, text: string) =>
  openLink(
    `https://wa.me/${phone.slice(1)}?text=${encodeURIComponent(text)}`,
    'WhatsApp could not be opened.'
  );
