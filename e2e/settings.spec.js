const { version } = require('../package.json');
const { test, expect } = require('./support/app');
const { openFromMore } = require('./support/backup');

test('Settings refuses bad values, asks before losing typing, and keeps what is saved', async ({
  app,
  page,
}) => {
  await app.start();
  await app.openTab('More');
  await app.audit('more');
  await app.tap('Settings');
  await expect(app.text(`Agent Tracker, version ${version}`)).toBeVisible();
  await expect(app.field('Alert time')).toHaveValue('09:00');
  await expect(app.text(/needs your tap/)).toBeVisible();
  await app.audit('settings');

  await app.fill({
    'Alert time': '25:00',
    'Portal address': 'http://portal.example',
    'Loan enquiry': 'LOAN',
  });
  await app.tap('Save');
  await expect(app.role('alert')).toHaveText([
    'Enter a 24-hour time, such as 09:00.',
    'Enter a web address that starts with https://',
    'Put {policyNo} where the policy number goes.',
    /Check the marked fields/,
  ]);
  await app.audit('settings-errors');
  await app.tap('Back');
  await app.tap('Keep editing');

  const saved = {
    'Your name': 'Meera Nair',
    'Reminder lead days': '30',
    'Survival benefit lead days': '120',
    'Alert time': '07:30',
    'Portal address': 'https://portal.example/login',
    'Enquiry number': '56767877',
    'Loan enquiry': 'LOAN {policyNo}',
  };
  await app.fill({ ...saved, 'Alert time': '7.30' });
  // Another screen saves the profile while this typing waits.
  await app.tap('Message templates');
  await app.tap(/^Write to clients in/);
  await app.role('radio', /Hindi/).click();
  await app.tap('Accept and use Hindi');
  await app.tap('Back');
  await app.role('switch', 'Auto-SMS').click();
  await app.tap('Save');
  await expect(app.text('Settings saved.')).toBeVisible();
  await app.tap('Back');
  await expect(app.button(/Meera Nair/)).toBeVisible();

  await page.reload();
  await openFromMore(app, 'Settings');
  for (const [name, value] of Object.entries(saved)) {
    await expect(app.field(name)).toHaveValue(value);
  }
  await expect(app.button(/^Message language.*Hindi/)).toBeVisible();
  await expect(app.role('switch', 'Auto-SMS')).toBeChecked();
});

test('onboarding can go back without losing typing, and a double tap skips no step', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await app.button('I am an insurance agent').waitFor();
  await app.audit('onboarding-welcome');
  await app.tap('I am an insurance agent');
  await app.fill({ 'Agent code': 'A1', 'Your name': 'Meera Nair', 'Contact line': '90000 00000' });
  await app.audit('onboarding-profile');
  await app.tap('Back');
  await app.tap('I am an insurance agent');
  await app.button('Continue').dblclick({ delay: 60 });
  await app.audit('onboarding-alerts');
  await expect(app.role('heading', 'Daily alert')).toBeVisible();
  await app.tap('Back');
  await expect(app.field('Your name')).toHaveValue('Meera Nair');
});
