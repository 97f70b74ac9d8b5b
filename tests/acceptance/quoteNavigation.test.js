import { screen } from '@testing-library/react-native';

import { seedQuote } from '../../dev/seed/seedQuote';
import {
  addWheels,
  closeSheetWith,
  openPreview,
  press,
} from '../support/editorDriver';
import { renderApp } from '../support/renderApp';
import {
  findButton,
  renderDraft,
  renderNewQuote,
} from '../support/renderEditor';

const seedSentQuote = services => seedQuote(services, { status: 'sent' });

const findHeading = name => screen.findByRole('heading', { name });

const shareFromEditor = async user => {
  await openPreview(user);
  await press(user, 'Share as PDF');
  await findButton('Share again');
};

const duplicateFromEditor = async user => {
  await press(user, 'Quote options');
  await closeSheetWith(user, 'Duplicate draft');
  await findHeading('Quote Q-0002');
};

const deleteFromEditor = async user => {
  await press(user, 'Quote options');
  await press(user, 'Delete draft');
  await screen.findByText('Delete draft Q-0002?');
  await closeSheetWith(user, 'Delete draft');
};

describe('Back after a completed share', () => {
  it('returns to the Dashboard where the quote was started', async () => {
    const { user } = await renderNewQuote({ seed: seedSentQuote });
    await press(user, 'Harbor Auto Body');
    await addWheels(user);
    await shareFromEditor(user);

    await press(user, 'Back');

    expect(await findHeading('Dashboard')).toBeOnTheScreen();
  });

  it('returns to the customer for whom the quote was started', async () => {
    const { user } = await renderApp({ seed: seedSentQuote });
    await press(user, 'Customers', 'tab');
    await press(user, /Harbor Auto Body/);
    await press(user, /^New quote/);
    await addWheels(user);
    await shareFromEditor(user);

    await press(user, 'Back');

    expect(await findButton(/Q-0002/)).toBeOnTheScreen();
  });

  it('returns to the list from which a draft was opened', async () => {
    const { user } = await renderDraft();
    await shareFromEditor(user);

    await press(user, 'Back');

    expect(await findHeading('Quotes')).toBeOnTheScreen();
  });

  it('returns from a duplicate to its original', async () => {
    const { user } = await renderDraft();
    await duplicateFromEditor(user);
    await shareFromEditor(user);

    await press(user, 'Back');

    expect(await findHeading('Quote Q-0001')).toBeOnTheScreen();
  });
});

describe('deleting a draft in the editor', () => {
  it('returns to the Dashboard where it was started', async () => {
    const { user } = await renderNewQuote({ seed: seedSentQuote });
    await addWheels(user);

    await deleteFromEditor(user);

    expect(await findHeading('Dashboard')).toBeOnTheScreen();
  });

  it('returns from a duplicate to its original', async () => {
    const { user } = await renderDraft();
    await duplicateFromEditor(user);

    await deleteFromEditor(user);

    expect(await findHeading('Quote Q-0001')).toBeOnTheScreen();
  });
});
