const { writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { test, expect, csvOf } = require('./support/app');
const { chooseLanguage, LANGUAGES, pagesOf } = require('./support/paper');

const BOOK = [
  {
    'Holder Name': 'MEENA IYER(LA)',
    Mode: 'MLY',
    Premium: 1015,
    DOC: '15/10/2019',
    FUP: '15/10/2026',
  },
  { 'Holder Name': 'IMRAN KHAN', Mode: 'QLY NACH', DOC: '14/01/2020', FUP: '14/01/2027' },
];

async function openQuote(app, name) {
  await app.openTab('Home');
  await app.tap(/^Premium due/);
  await app.tap(new RegExp(`^Share quote: ${name}`));
}

async function openTemplates(app) {
  await app.openTab('More');
  await app.tap('Message templates');
}

test('a template is checked, reset and saved, and reaches all but a bank payer', async ({
  app,
}) => {
  await app.start();
  await app.importFile(csvOf(BOOK));
  await openTemplates(app);
  await app.audit('templates');
  await app.tap('How to pay');
  await app.fill({ 'Link or instructions': 'UPI sample@bank' });
  await app.tap('Save');

  await app.tap('Edit Due message');
  await app.audit('template');
  await app.fill({ Template: 'Hi {nam}' });
  await expect(app.role('alert')).toContainText('{nam} is not a placeholder');
  await expect(app.button('Save')).toBeDisabled();
  await app.field('Template').press('ArrowLeft');
  await app.tap('Reset');
  await app.tap('Insert {plan}');
  await expect(app.field('Template')).toHaveValue(/^Dear \{name\},[^]*\{signature\}\{plan\}$/);
  await app.fill({ Template: 'Hi {name}, please pay ' });
  await expect(app.button('Save anyway')).toBeVisible();
  await app.audit('template-no-amount');
  await app.tap('Insert {amount}');
  await expect(app.id('template-preview')).toHaveText(
    'Hi Asha Rao, please pay ₹2,500.00 How to pay: UPI sample@bank'
  );
  await app.tap('Save');
  await expect(app.text('Your own wording')).toHaveCount(1);
  await app.tap('Back');

  await openQuote(app, 'MEENA');
  await expect(app.field('Message')).toHaveValue(
    /^Hi Meena Iyer, please pay ₹3,045\.00\n.*late fee.*\nHow to pay: UPI sample@bank$/
  );
  await app.tap('Close');
  await app.tap(/^Share quote: IMRAN/);
  await expect(app.field('Message')).toHaveValue(/collected from your bank account/);
  await expect(app.field('Message')).not.toHaveValue(/please pay|UPI/i);
});

test('a language is read, edited and accepted before its first use, and is remembered', async ({
  app,
  page,
}) => {
  await app.start();
  await app.importFile(csvOf(BOOK));
  await openQuote(app, 'MEENA');
  await app.tap(/^Language:/);
  await app.audit('languages');
  await app.role('radio', /^Tamil/).click();
  await expect(app.text(/written by an AI model/)).toBeVisible();
  await app.audit('language-reading');
  await app.role('tab', 'Labels').click();
  await app.tap('Edit How to pay');
  await app.fill({ Wording: 'பணம் கட்ட' });
  await app.audit('language-phrase');
  await app.tap('Save');
  await expect(app.text('Your own wording')).toBeVisible();
  await app.audit('language-labels');

  await page.reload();
  await openQuote(app, 'MEENA');
  await expect(app.field('Message')).toHaveValue(/^Dear Meena Iyer/);
  await chooseLanguage(app, 'Language', 'Tamil');
  await page.reload();
  await openQuote(app, 'MEENA');
  await expect(app.field('Message')).toHaveValue(/^வணக்கம் Meena Iyer[^]*பணம் கட்ட: https/);
});

test('the PDF and the card come out in every script', async ({ app, page }) => {
  test.slow();
  await app.start();
  await app.importFile(csvOf(BOOK));
  await openQuote(app, 'MEENA');
  for (const [code, name] of Object.entries(LANGUAGES)) {
    await chooseLanguage(app, 'Language', name);
    const printed = await app.printed('PDF');
    expect(printed).toMatch(new RegExp(`lang="${code}"[^]*Meena Iyer[^]*₹3,045\\.00`));
    expect(await pagesOf(page, printed, `notice-${code}`)).toBe(1);
    await app.tap('Image card');
    const picture = await app.download('Share image');
    expect(picture.toString('latin1', 1, 4)).toBe('PNG');
    if (process.env.SHOTS) writeFileSync(join(process.env.SHOTS, `card-${code}.png`), picture);
  }
});

test('a family of eight, each six months behind, fits one page', async ({ app, page }) => {
  const family = Array.from({ length: 8 }, (_, index) => ({
    'Holder Name': `Venkatasubramanian Lakshminarayanan ${'ABCDEFGH'[index]}`,
    Phone: '9000012345',
    Mode: 'MLY',
    DOC: `${13 + index}/07/2019`,
    FUP: `${13 + index}/07/2026`,
  }));
  await app.start();
  await app.importFile(csvOf(family));
  await openQuote(app, 'Venkatasubramanian Lakshminarayanan A');
  await app.role('switch', 'Family quote').click();
  await expect(app.id('quote-total')).toContainText('₹4,32,000');
  for (const name of ['Hindi', 'Tamil']) {
    await chooseLanguage(app, 'Language', name);
    const printed = await app.printed('PDF');
    expect(printed).toContain('200000008');
    expect(await pagesOf(page, printed, `family-${name}`)).toBe(1);
  }
});
