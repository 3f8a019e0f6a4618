import type { SqlDriver } from '../../driver';

/** The language in use counts as accepted. A status enquiry left at its wrong default is mended. */
export const carryProfile = (driver: SqlDriver) =>
  driver.exec(`
    update profile set how_to_pay = 'https://ebiz.licindia.in/D2CPM/#DirectPay',
      accepted_languages = iif(language = 'en', '[]', json_array(language));
    update profile set enquiry_texts = json_set(enquiry_texts, '$.Status', 'ASKLIC {policyNo} PREMIUM')
      where enquiry_texts ->> 'Status' = 'ASKLIC {policyNo} BONUS'`);
