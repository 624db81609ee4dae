import { screen, waitFor, within } from '@testing-library/react-native';

import { getStarterTemplate } from '@/domain/templates/starters';

import { STAIRWELL_INSPECTION } from '../../dev/seed/inspectionTemplate';
import { seedOrganization } from '../../dev/seed/seedOrganization';
import { seedTemplate } from '../../dev/seed/seedRecords';
import { admin } from '../support/admin';
import { createField } from '../support/domainFactories';
import { enterText, launchAppAs, navigateTo, press, renderApp, setConnected } from '../support/renderApp';
import { createTemplateContent } from '../support/seedInspection';
import { confirmPublication, openBuilder, publishDraft } from '../support/templateSteps';

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
  jest.requireActual('../support/mockListLayout'),
);

const UNREACHABLE_MESSAGE = 'No connection to the server. Try again when you have signal.';

async function waitForStoredDraftCount(device, expectedCount) {
  await waitFor(async () => {
    const keys = await device.storage.getAllKeys();
    expect(keys.filter((key) => key.includes(':draft:'))).toHaveLength(expectedCount);
  });
}

async function reconnect(device) {
  await setConnected(device, false);
  await setConnected(device, true);
}

function seedSecondVersion(seeded) {
  return seedTemplate(
    seeded,
    { ...STAIRWELL_INSPECTION, title: 'Staircase' },
    { templateId: 'stairwell', version: 2 },
  );
}

describe('the list', () => {
  test('is not available to a manager', async () => {
    await launchAppAs((await seedOrganization(admin)).users.manager, '/templates');

    expect(await screen.findByText('Not available for your role')).toBeOnTheScreen();
  });

  test('shows the kind, version and draft state', async () => {
    await openBuilder();
    await enterText('Template name', 'Stairs');

    await press('Back');

    expect(screen.getByRole('button', { name: /Stairs/ })).toHaveTextContent(
      /Inspection.*Version 1.*Draft changes/,
    );
  });

  test('finds a template by its kind', async () => {
    const seeded = await seedOrganization(admin);
    await seedTemplate(seeded, STAIRWELL_INSPECTION);
    await seedTemplate(seeded, getStarterTemplate('handover', 'en'));
    await launchAppAs(seeded.users.admin, '/templates');

    await enterText('Search templates', 'tenant');

    expect(screen.getByText('Flat handover')).toBeOnTheScreen();
    expect(screen.queryByText('Stairwell inspection')).toBeNull();
  });
});

describe('a starter', () => {
  async function openStarter() {
    const seeded = await seedOrganization(admin);
    await launchAppAs(seeded.users.admin, '/templates');
    await press('New template');
    await press(/Winter service/);
    return seeded;
  }

  test('is published without any edit', async () => {
    expect(await publishDraft(await openStarter())).toMatchObject({
      ...getStarterTemplate('winterService', 'en'),
      version: 1,
    });
  });

  test('leaves no draft when it was only opened', async () => {
    await openStarter();

    await press('Back');

    expect(await screen.findByText('No templates yet')).toBeOnTheScreen();
  });
});

describe('a draft', () => {
  test('survives a restart', async () => {
    const { device } = await openBuilder();
    await enterText('Template name', 'Stairs');
    await waitForStoredDraftCount(device, 1);

    await renderApp(device);
    await navigateTo('/templates/stairwell');

    expect(await screen.findByLabelText('Template name')).toHaveDisplayValue('Stairs');
  });

  test('is removed from storage when its change is reverted', async () => {
    const { device } = await openBuilder();
    await enterText('Template name', 'Stairs');
    await waitForStoredDraftCount(device, 1);

    await enterText('Template name', 'Stairwell inspection');

    await waitForStoredDraftCount(device, 0);
  });

  test('is removed from storage when it is published', async () => {
    const seeded = await openBuilder();
    await enterText('Template name', 'Stairs');
    await waitForStoredDraftCount(seeded.device, 1);

    await publishDraft(seeded);

    await waitForStoredDraftCount(seeded.device, 0);
  });

  test('is discarded after confirmation', async () => {
    await openBuilder();
    await enterText('Template name', 'Stairs');

    await press('More actions');
    await press('Discard draft');
    await press('Discard');

    expect(screen.getByLabelText('Template name')).toHaveDisplayValue('Stairwell inspection');
  });

  test('refuses an edit that exceeds 500 fields', async () => {
    await openBuilder(
      createTemplateContent(Array.from({ length: 251 }, (_, index) => createField(`field${index}`, 'text'))),
    );

    await press('Actions for section General');
    await press('Duplicate');

    expect(await screen.findByText('A template holds up to 500 fields.')).toBeOnTheScreen();
    expect(screen.getByText('1 section · 251 fields')).toBeOnTheScreen();
  });

  test('warns when a colleague has published since it was started', async () => {
    const seeded = await openBuilder();
    await enterText('Template name', 'Stairs');

    await seedSecondVersion(seeded);
    await reconnect(seeded.device);

    expect(await screen.findByText('Daniel Hartmann has published version 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Template name')).toHaveDisplayValue('Stairs');
  });

  test('can start from an earlier version', async () => {
    const seeded = await openBuilder();
    await seedSecondVersion(seeded);
    await reconnect(seeded.device);
    await screen.findByDisplayValue('Staircase');

    await press('More actions');
    await press('Version history');
    await press(/Version 1/);
    await press('Restore');

    expect(await publishDraft(seeded)).toMatchObject({ title: 'Stairwell inspection', version: 3 });
  });

  test('can start as a copy of another template', async () => {
    await openBuilder();

    await press('More actions');
    await press('Duplicate template');
    await press('Back');

    expect(screen.getByText('Stairwell inspection')).toBeOnTheScreen();
    expect(within(screen.getByRole('button', { name: /\(copy\)/ })).getByText('Draft')).toBeOnTheScreen();
  });
});

describe('publishing', () => {
  async function publishWithLostResponse() {
    const seeded = await openBuilder();
    await enterText('Template name', 'Stairs');
    seeded.device.network.injectFault('publishTemplate', 'lost_response');
    await confirmPublication();
    await screen.findByText(UNREACHABLE_MESSAGE);
    return seeded;
  }

  test('offline says that it needs a connection, and keeps the draft', async () => {
    const { device } = await openBuilder();
    await setConnected(device, false);
    await enterText('Template name', 'Stairs');

    await confirmPublication();

    expect(await screen.findByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('Draft changes')).toBeOnTheScreen();
  });

  test('again after a lost response creates no further version', async () => {
    expect(await publishDraft(await publishWithLostResponse())).toMatchObject({ version: 2 });
  });

  test('with a lost response is completed by the next sync', async () => {
    const { device } = await publishWithLostResponse();

    await reconnect(device);

    expect(await screen.findByText('Version 2')).toBeOnTheScreen();
    await waitForStoredDraftCount(device, 0);
  });

  test('keeps an edit that is made during the request', async () => {
    const { device } = await openBuilder();
    await enterText('Template name', 'Stairs');
    let sendRequest;
    const requestGate = new Promise((resolve) => (sendRequest = resolve));
    device.network.injectFault('publishTemplate', () => requestGate);
    await confirmPublication();

    await enterText('Template name', 'Stairs and lift');
    sendRequest();

    expect(await screen.findByRole('button', { name: /Stairs and lift/ })).toHaveTextContent(
      /Version 2.*Draft changes/,
    );
  });

  test('says so when it replaces a version that the device did not know', async () => {
    const seeded = await openBuilder();
    await enterText('Template name', 'Stairs');
    seeded.device.network.injectFault('publishTemplate', () => seedSecondVersion(seeded));

    await confirmPublication();

    expect(await screen.findByText(/^Published as version 3\. It replaces one/)).toBeOnTheScreen();
  });
});
