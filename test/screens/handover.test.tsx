import { fireEvent, screen } from '@testing-library/react-native';

import { getStarterTemplate } from '@/domain/templates/starters';

import { seedOrganization, seedRows } from '../../dev/seed/seedOrganization';
import { seedProcess } from '../../dev/seed/seedProcess';
import { seedContact, seedProperty, seedTemplate, seedUnit } from '../../dev/seed/seedRecords';
import { admin } from '../support/admin';
import { signField, takePhoto } from '../support/captureSteps';
import { createTestMeter } from '../support/domainFactories';
import { openFormAsWorker, waitForServerStatus } from '../support/formSteps';
import { waitForMail } from '../support/mailbox';
import { enterText, performAction, pickDateTime, press, setConnected } from '../support/renderApp';

const DEFECTS_BY_ROOM = {
  Hallway: {},
  Kitchen: { Floor: 'Two cracked tiles', Sockets: 'Cover missing' },
  Bathroom: { Fittings: 'Tap drips' },
  'Living room': {},
  Bedroom: { Walls: 'Six drill holes' },
  'Second bedroom': {},
};

async function seedHandover() {
  const seeded = await seedOrganization(admin);
  const template = await seedTemplate(seeded, getStarterTemplate('handover', 'en'));
  const propertyId = (await seedProperty(seeded)).id;
  const site = { propertyId, unitId: (await seedUnit(seeded, { propertyId })).id };
  const tenant = await seedContact(seeded, site);
  await seedRows(seeded, 'meters', [
    createTestMeter({ ...site, meterType: 'gas', serialNumber: 'G-4711', reading: 8123 }),
  ]);
  return {
    ...seeded,
    tenant,
    process: await seedProcess(seeded, { template, ...site, contactIds: [tenant.id] }),
  };
}

/** Finds by label, because a query by role takes seconds in a form of this size. */
function pressLabelled(label) {
  return performAction(() => fireEvent.press(screen.getByLabelText(label)));
}

/** Returns the number of taps that rated an item. */
async function rateRooms() {
  let ratingTapCount = 0;
  for (const [room, defects] of Object.entries(DEFECTS_BY_ROOM)) {
    await pressLabelled(`Add ${room}`);
    for (const [item, note] of Object.entries(defects)) {
      await pressLabelled(`${room}, ${item}: Defect`);
      ratingTapCount += 1;
      await enterText(`${room}, ${item}: What is wrong?`, note);
    }
    await pressLabelled(`${room}, Condition: Mark the rest OK`);
    ratingTapCount += 1;
  }
  return ratingTapCount;
}

async function readMeters() {
  for (const [meter, reading] of Object.entries({
    Electricity: '20417',
    Gas: '12,5',
    'Cold water': '312,456',
  })) {
    await pressLabelled(`Add ${meter}`);
    await enterText(`${meter}: Reading`, reading);
  }
  await enterText('Gas: Why is it lower?', 'Meter replaced in December');
}

test('a move-out handover completed offline takes 10 rating taps and reaches the tenant by e-mail', async () => {
  const seeded = await seedHandover();
  const device = await openFormAsWorker(seeded);
  await setConnected(device, false);

  await press('Type of handover: Move-out', 'radio');
  await pickDateTime('Date', '2027-01-29T10:00');
  const ratingTapCount = await rateRooms();
  await takePhoto('Kitchen, Floor');
  await readMeters();
  await pressLabelled('Add Flat door');
  await enterText('Handed over', '3');
  await signField('Tenant');
  await signField('For the landlord');
  expect(screen.getByText('68 of 68 required answers')).toBeOnTheScreen();
  await press('Submit');
  await screen.findByRole('heading', { name: 'Form submitted' });
  await press('Send report');
  await press('Send to 1 contact');
  await screen.findByText('The report will be sent to Greta Lindqvist when you have signal.');
  await setConnected(device, true);

  await waitForServerStatus(seeded, 'submitted');
  const report = (await waitForMail(seeded.tenant.email)).attachments[0].content.toString();
  const expectedTexts = [
    ...Object.keys(DEFECTS_BY_ROOM),
    'Six drill holes',
    '312.456',
    'G-4711',
    'Meter replaced in December',
    'Flat door',
    'Greta Lindqvist',
    'Jonas Weber',
  ];
  expect(expectedTexts.filter((text) => !report.includes(text))).toEqual([]);
  expect(ratingTapCount).toBe(10);
}, 600_000);
