/** Fills in the Calculator tab. The defaults give the sample premium of ₹8,497. */
async function fillCalculator(
  app,
  {
    plan = '714 New Endowment',
    age = '30',
    term = '25',
    mode = 'Yearly',
    name = '',
    amount = '200000',
  } = {}
) {
  await app.openTab('Calculator');
  await app.role('radio', plan).click();
  await app.fill({
    Age: age,
    'Term in years': term,
    'Sum assured (₹)': amount,
    'Client name (optional)': name,
  });
  await app.role('radio', mode).click();
}

async function openQuote(app, choices) {
  await fillCalculator(app, choices);
  await app.tap('Calculate');
}

/** The amount that follows a label on the quote. */
const amountOf = (app, label) => app.text(label).locator('xpath=following-sibling::*[1]');

module.exports = { fillCalculator, openQuote, amountOf };
