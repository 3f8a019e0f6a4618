import fc from 'fast-check';
import { PROFILE_DEFAULTS } from '@/constants/profile-defaults';
import { settingsFields, typedSettingsOf } from '@/rules/settings/profile';

const TYPED = typedSettingsOf({ ...PROFILE_DEFAULTS, agentCode: 'A1', name: 'M', signature: '9' });
const read = (field, typed) => settingsFields.safeParse({ ...TYPED, [field]: typed }).data?.[field];

test.each([
  ['alertTime', ' 7:05 ', '07:05'],
  ['alertTime', '23.59', '23:59'],
  ['alertTime', '0930', '09:30'],
  ['alertTime', '705', '07:05'],
  ['leadDays', '0', 0],
  ['leadDays', '60', 60],
  ['benefitLeadDays', '365', 365],
  ['enquiryNumber', '+91 92224-92224', '+919222492224'],
  ['enquiryNumber', '56767877', '56767877'],
  ['portalUrl', 'Https://portal.example/a?b=c#d', 'https://portal.example/a?b=c#d'],
])('%s reads %j as %j', (field, typed, saved) => expect(read(field, typed)).toBe(saved));

test.each([
  ...['24:00', '9', '09:60', '9 pm', ''].map((typed) => ['alertTime', typed]),
  ...['61', '-1', '1.5', ''].map((typed) => ['leadDays', typed]),
  ['benefitLeadDays', '366'],
  ...['12', '9222?body=x', ''].map((typed) => ['enquiryNumber', typed]),
  ...[
    'http://portal.example',
    'portal.example',
    'javascript:alert(1)//https://a.example',
    'https://',
    'https://insurer.example@other.example',
    'https://portal.example/a b',
    'https://portal.example:99999',
  ].map((typed) => ['portalUrl', typed]),
  ...['ASKLIC PREMIUM', '{policyNo} {name}', ''].map((Loan) => [
    'enquiryTexts',
    { ...TYPED.enquiryTexts, Loan },
  ]),
])('%s refuses %j', (field, typed) => expect(read(field, typed)).toBeUndefined());

test('whatever is saved passes again unchanged, so a restore accepts it', () => {
  const typed = fc.record({
    name: fc.string({ minLength: 1 }).map((text) => `${text}x`),
    alertTime: fc.stringMatching(/^ ?1?\d[:.][0-5]\d$/),
    enquiryNumber: fc.stringMatching(/^\+?\d{3}[ -]?\d{0,9}$/),
    portalUrl: fc.webUrl({ validSchemes: ['https', 'HTTPS'], withQueryParameters: true }),
  });
  fc.assert(
    fc.property(typed, (fields) => {
      const saved = settingsFields.parse({ ...TYPED, ...fields });
      expect(settingsFields.parse(typedSettingsOf(saved))).toEqual(saved);
    })
  );
});
