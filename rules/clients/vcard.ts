import type { PhoneContact } from '@/types/contact-types';

const CARD = /^BEGIN:VCARD\s*$/im;
const PROPERTY = /^(?:\w+\.)?(FN|N|TEL)(;[^:\n]*)?:(.*)$/gim;

/** Android writes a name outside ASCII as quoted-printable UTF-8. */
function decoded(value: string, parameters = '') {
  if (!/QUOTED-PRINTABLE/i.test(parameters)) return value;
  try {
    return decodeURIComponent(value.replaceAll('%', '%25').replace(/=([\dA-F]{2})/gi, '%$1'));
  } catch {
    return '';
  }
}

/** The names and numbers in a contacts file, as phones and Google Contacts export it. */
export function readVCards(text: string): PhoneContact[] {
  const unfolded = text.replace(/\r\n?/g, '\n').replace(/\n[ \t]|=\n(?==)/g, '');
  return unfolded
    .split(CARD)
    .slice(1)
    .map((card) => {
      const values: Record<string, string[]> = { FN: [], N: [], TEL: [] };
      for (const [, name, parameters, value] of card.matchAll(PROPERTY)) {
        values[name!.toUpperCase()]!.push(decoded(value!, parameters).trim());
      }
      const [family, given, middle] = values.N![0]?.split(';') ?? [];
      const name = values.FN![0] || [given, middle, family].filter(Boolean).join(' ');
      const phones = values.TEL!.map((phone) => phone.replace(/^tel:/i, ''));
      return { id: phones[0] ?? name, name: name.replace(/\\([,;\\])/g, '$1'), phones };
    });
}
