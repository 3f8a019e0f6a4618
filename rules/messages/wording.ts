import { MODE_LABELS } from '@/constants/labels';
import type { DueStage } from '@/types/due-types';
import type { Templates } from '@/types/message-types';
import type { Mode } from '@/types/policy-types';
import type { Language } from '@/types/profile-types';

// Everything that is said to a client. The English stays within the plain SMS alphabet.

export const LANGUAGE_LABELS: Record<Language, string> = { en: 'English', hi: 'हिन्दी' };

export const BUNDLED_TEMPLATES: Templates = {
  en: {
    Due: 'Dear {name},\nA reminder of the premium on your policy {policyNo}, due {date}.\n{details}\nTotal: {amount}\n{status}\nThank you,\n{signature}',
    Maturity:
      'Dear {name},\nThe maturity date of your policy {policyNo} is {date}. Please get in touch, and I will help you with the claim.\nThank you,\n{signature}',
    Birthday:
      'Dear {name},\nHappy birthday! Wishing you good health and happiness in the year ahead.\nWarm regards,\n{signature}',
  },
  hi: {
    Due: 'नमस्ते {name} जी,\nआपकी पॉलिसी {policyNo} के प्रीमियम की देय तिथि {date} है।\n{details}\nकुल: {amount}\n{status}\nधन्यवाद,\n{signature}',
    Maturity:
      'नमस्ते {name} जी,\nआपकी पॉलिसी {policyNo} की परिपक्वता तिथि {date} है। दावे में सहायता के लिए कृपया मुझसे संपर्क करें।\nधन्यवाद,\n{signature}',
    Birthday:
      'नमस्ते {name} जी,\nजन्मदिन की हार्दिक शुभकामनाएँ! आने वाला वर्ष आपके लिए अच्छा स्वास्थ्य और खुशियाँ लाए।\nसादर,\n{signature}',
  },
};

const ENGLISH = {
  revival:
    'Dear {name},\nYour policy {policyNo} has lapsed, as its premium has been unpaid since {date}. You may be able to revive it and restore your cover. Please get in touch, and I will get you a revival quote.\nThank you,\n{signature}',
  family:
    "Dear {name},\nA reminder of the premiums on your family's policies.\n\n{details}\n\nTotal for all policies: {amount}\nThank you,\n{signature}",
  /** {date} is the last day of grace. */
  stages: {
    Upcoming: 'Please pay by the due date. The last day of grace is {date}.',
    Today: 'It is due today. The last day of grace is {date}.',
    InGrace: 'It is overdue. Please pay by {date}, the last day of grace, to avoid a late fee.',
    PastGrace:
      'The last day of grace was {date}. A late fee applies and your cover may be affected, so please pay soon.',
  } satisfies Record<DueStage, string>,
  modes: MODE_LABELS satisfies Record<Mode, string>,
  sample: 'SAMPLE: this policy is invented.',
  dueTitle: 'Premium due',
  revivalTitle: 'Revive your policy',
  maturityTitle: 'Policy maturity',
  birthdayTitle: 'Happy birthday',
  policy: 'Policy',
  plan: 'Plan',
  mode: 'Mode',
  dueDate: 'Due date',
  premium: 'Premium',
  total: 'Total',
  totalToPay: 'Total premium',
  graceEnds: 'Last day of grace',
  agent: 'Your agent',
  asOf: 'As of {date}',
  footnote:
    'This is a reminder from your agent, not a receipt. The insurer sets any tax or late fee. If you have already paid, please ignore it.',
};

const HINDI: typeof ENGLISH = {
  revival:
    'नमस्ते {name} जी,\n{date} से प्रीमियम जमा न होने के कारण आपकी पॉलिसी {policyNo} लैप्स हो गई है। इसे फिर से चालू कराकर बीमा सुरक्षा दोबारा मिल सकती है। इसके लिए कृपया मुझसे संपर्क करें।\nधन्यवाद,\n{signature}',
  family:
    'नमस्ते {name} जी,\nआपके परिवार की इन पॉलिसियों का प्रीमियम देय है।\n\n{details}\n\nसभी पॉलिसियों का कुल: {amount}\nधन्यवाद,\n{signature}',
  stages: {
    Upcoming: 'कृपया देय तिथि तक भुगतान करें। रियायती अवधि का अंतिम दिन {date} है।',
    Today: 'प्रीमियम आज देय है। रियायती अवधि का अंतिम दिन {date} है।',
    InGrace:
      'देय तिथि निकल चुकी है। विलंब शुल्क से बचने के लिए कृपया रियायती अवधि के अंतिम दिन {date} तक भुगतान करें।',
    PastGrace:
      'रियायती अवधि {date} को समाप्त हो चुकी है। विलंब शुल्क लगेगा और आपकी बीमा सुरक्षा प्रभावित हो सकती है, इसलिए कृपया शीघ्र भुगतान करें।',
  },
  modes: {
    YLY: 'वार्षिक',
    HLY: 'छमाही',
    QLY: 'तिमाही',
    MLY: 'मासिक',
    SGL: 'एकल',
    LTD: 'सीमित अवधि',
  },
  sample: 'नमूना: यह पॉलिसी काल्पनिक है।',
  dueTitle: 'देय प्रीमियम',
  revivalTitle: 'अपनी पॉलिसी फिर से चालू कराएँ',
  maturityTitle: 'पॉलिसी की परिपक्वता',
  birthdayTitle: 'जन्मदिन की शुभकामनाएँ',
  policy: 'पॉलिसी',
  plan: 'प्लान',
  mode: 'भुगतान विधि',
  dueDate: 'देय तिथि',
  premium: 'प्रीमियम',
  total: 'कुल',
  totalToPay: 'कुल प्रीमियम',
  graceEnds: 'रियायती अवधि का अंतिम दिन',
  agent: 'आपके अभिकर्ता',
  asOf: '{date} की स्थिति',
  footnote:
    'यह आपके अभिकर्ता की ओर से सूचना है, रसीद नहीं। कर और विलंब शुल्क बीमा कंपनी तय करती है। यदि आप भुगतान कर चुके हैं, तो कृपया इसे अनदेखा करें।',
};

export const WORDING: Record<Language, typeof ENGLISH> = { en: ENGLISH, hi: HINDI };

export const HINDI_MONTHS = 'जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर'.split(
  ' '
);
