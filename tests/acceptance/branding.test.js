import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

let app;

beforeEach(async () => {
  app = await renderApp({ shop: { taxRatePct: 20 } });
  await app.user.press(await screen.findByRole('tab', { name: 'Settings' }));
  await app.user.press(
    await screen.findByRole('button', { name: /^Branding/ }),
  );
  await screen.findByText('Your customer');
});

it('shows a typed tax label on the sample at once', async () => {
  await app.user.type(screen.getByLabelText('Tax label'), 'VAT');

  expect(screen.getByText('VAT 20%')).toBeOnTheScreen();
});

it('saves the chosen accent color', async () => {
  await app.user.press(screen.getByRole('radio', { name: 'Navy' }));
  await app.user.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Branding saved');
  expect((await app.services.shopService.getShop()).accentColor).toBe(
    '#1E3A6E',
  );
});
