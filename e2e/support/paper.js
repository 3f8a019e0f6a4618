const { join } = require('node:path');
const { expect } = require('./app');

const LANGUAGES = {
  en: 'English',
  hi: 'Hindi',
  mr: 'Marathi',
  gu: 'Gujarati',
  bn: 'Bengali',
  ta: 'Tamil',
  te: 'Telugu',
  kn: 'Kannada',
};

/** Picks a language in the chooser with this label, and accepts it if it is new. */
async function chooseLanguage(app, label, name) {
  await app.tap(new RegExp(`^${label}:`));
  const row = app.role('radio', new RegExp(`^${name}`));
  const isNew = (await row.textContent()).includes('Read first');
  await row.click();
  if (isNew) await app.tap(`Accept and use ${name}`);
  await expect(app.button(new RegExp(`^${label}: ${name}`))).toBeVisible();
}

/** How many A4 pages a document prints on. With SHOTS set, a named one is saved there. */
async function pagesOf(page, markup, name) {
  const paper = await page.context().newPage();
  await paper.setContent(markup);
  const path = name && process.env.SHOTS && join(process.env.SHOTS, `${name}.pdf`);
  const pdf = await paper.pdf({ preferCSSPageSize: true, path });
  await paper.close();
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

module.exports = { LANGUAGES, chooseLanguage, pagesOf };
