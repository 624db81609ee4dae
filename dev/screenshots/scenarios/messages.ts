import type { TemplateContent } from '@/domain/entities/template';
import type { Process } from '@/domain/processes/process';

import { STAIRWELL_INSPECTION } from '../../seed/inspectionTemplate';
import { readSampleImage } from '../../seed/sampleImages';
import { seedMessages, seedReadReceipt } from '../../seed/seedMessages';
import { seedOrganization, type SeededOrganization } from '../../seed/seedOrganization';
import type { ScenarioContext } from '../scenarioContext';
import { LONG_STREET, seedSiteProcess } from '../seedSiteProcess';

const DAY_MINUTES = 24 * 60;

function getPastTime(ageMinutes: number): number {
  return Date.now() - ageMinutes * 60_000;
}

async function seedThreads(seeded: SeededOrganization): Promise<void> {
  const { worker, manager, admin } = seeded.users;
  const seedAssignedProcess = (
    street: string,
    kind: TemplateContent['kind'],
    title: string,
  ): Promise<Process> =>
    seedSiteProcess(
      seeded,
      { ...STAIRWELL_INSPECTION, kind, title },
      { createdAt: getPastTime(4 * DAY_MINUTES) },
      { street },
    );
  const inspection = await seedSiteProcess(seeded, STAIRWELL_INSPECTION, {
    status: 'returned',
    returnComment: 'Please add a close-up of the damage.',
    createdAt: getPastTime(170),
  });
  const handover = await seedAssignedProcess(LONG_STREET, 'tenant_change', 'Move-out');
  const winterService = await seedAssignedProcess('Parkstraße 27', 'winter_service', 'Winter service log');
  await seedAssignedProcess('Lindenallee 12', 'safety', 'Playground check');

  await seedMessages(seeded, inspection, [
    { authorId: manager.id, body: 'The cellar key is at the bakery.', createdAt: getPastTime(160) },
    { authorId: worker.id, body: 'Thanks!', createdAt: getPastTime(150) },
    {
      authorId: worker.id,
      body: 'Second floor landing',
      photos: [readSampleImage('cracked-tile.jpg')],
      createdAt: getPastTime(9),
    },
    { authorId: manager.id, body: 'That is clear enough. I will call the tiler.', createdAt: getPastTime(4) },
    { authorId: manager.id, body: 'Can you tape it off?', createdAt: getPastTime(3) },
  ]);
  await seedReadReceipt(seeded, inspection, worker.id, getPastTime(100));
  await seedReadReceipt(seeded, inspection, manager.id, getPastTime(5));
  await seedMessages(seeded, handover, [
    {
      authorId: admin.id,
      body: 'The tenant can only make it after 4 pm. Please ring at the neighbour’s if nobody opens.',
      createdAt: getPastTime(DAY_MINUTES),
    },
  ]);
  const photos = (['cleared-path.jpg', 'raised-paving.jpg', 'stairwell.jpg'] as const).map(readSampleImage);
  await seedMessages(seeded, winterService, [
    { authorId: worker.id, body: '', photos, createdAt: getPastTime(3 * DAY_MINUTES) },
  ]);
}

export default async function captureMessages(context: ScenarioContext): Promise<void> {
  const { admin, page, t, signIn, press, capture, setOffline } = context;
  const seeded = await seedOrganization(admin);
  await seedThreads(seeded);
  await signIn(seeded.users.worker);
  const composer = page.getByLabel(t('messages.composer.label'), { exact: true });

  await press(new RegExp(t('common.tabs.messages')), 'tab');
  await capture('list');
  await page.getByLabel(t('messages.list.search')).fill('roof');
  await capture('no-match');
  await press(t('common.reset'));

  await press(/Mühlenstraße 4/);
  await page.getByText('Can you tape it off?', { exact: true }).waitFor();
  await capture('thread');
  await press(/Second floor landing/);
  await capture('details');
  await press(t('messages.details.delete'));
  await capture('delete-dialog');
  await press(t('common.cancel'));

  await page.route('**/documents:commit*', (route) => route.abort());
  await composer.fill('Done.');
  await press(t('messages.composer.send'));
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await setOffline(true);
  await composer.fill('I also put up a warning sign.');
  await press(t('messages.composer.send'));
  await press(t('messages.composer.addPhoto'));
  await capture('photo-sheet');
  await press(t('messages.composer.camera'));
  await composer.fill('This is how it looks now. The handrail next to it is loose as well.');
  await page.getByLabel(t('messages.composer.removePhoto', { number: 1 })).waitFor();
  await capture('thread-offline');
  await press(t('messages.composer.removePhoto', { number: 1 }));

  await press(t('messages.thread.openProcess'));
  await page.getByRole('button', { name: t('messages.card.open') }).scrollIntoViewIfNeeded();
  await capture('process-card');
  await press(t('common.back'));
  await press(t('common.back'));
  await capture('list-draft');
  await press(/Parkstraße 27/);
  await capture('thread-photos');
  await press(t('common.back'));

  await press(t('messages.list.newMessage'));
  await capture('new-sheet');
  await press('Lindenallee 12', 'radio');
  await capture('thread-empty');
}
