import { addDays, toCalendarDate } from '@/domain/calendarDate';

import { STAIRWELL_INSPECTION } from '../../seed/inspectionTemplate';
import { readSampleImage } from '../../seed/sampleImages';
import { seedDefect } from '../../seed/seedDefects';
import { seedOrganization, type SeededOrganization } from '../../seed/seedOrganization';
import { seedAttachment, seedProcess } from '../../seed/seedProcess';
import { seedProperty, seedTemplate, seedUnit } from '../../seed/seedRecords';
import type { ScenarioContext } from '../scenarioContext';

async function seedRegister(seeded: SeededOrganization): Promise<string> {
  const propertyId = (await seedProperty(seeded)).id;
  const unitId = (await seedUnit(seeded, { propertyId })).id;
  const template = await seedTemplate(seeded, STAIRWELL_INSPECTION);
  const process = await seedProcess(seeded, { template, propertyId, status: 'approved' });
  const photo = await seedAttachment(seeded, process, readSampleImage('raised-paving.jpg'), {});
  const source = { propertyId, processId: process.id };
  const today = toCalendarDate(Date.now());
  await seedDefect(seeded, {
    ...source,
    severity: 'danger',
    location: 'Path to the bins',
    description: 'Paving raised by 4 cm',
    responsible: 'Krüger Gartenbau',
    dueDate: addDays(today, -2),
    mediaKeys: [photo.remoteKey],
  });
  await seedDefect(seeded, { ...source, severity: 'urgent', dueDate: addDays(today, 5) });
  await seedDefect(seeded, { ...source, unitId, location: 'Bathroom', description: 'The basin tap drips' });
  return propertyId;
}

export default async function captureDefects({
  admin,
  page,
  t,
  signIn,
  openApp,
  press,
  capture,
}: ScenarioContext): Promise<void> {
  const seeded = await seedOrganization(admin);
  const propertyId = await seedRegister(seeded);
  await signIn(seeded.users.manager);

  await openApp(`/properties/${propertyId}`);
  await page.getByText(t('defects.showAll')).scrollIntoViewIfNeeded();
  await capture('property');
  await press(t('defects.showAll'));
  await capture('list');
  await press(t('defects.followUp.create'));
  await page.getByRole('checkbox').first().click();
  await capture('follow-up');
  await press(t('common.cancel'));
  await press(new RegExp(`^${t('defects.status.fixed')}`), 'radio');
  await capture('empty');

  await press(new RegExp(`^${t('defects.status.open')}`), 'radio');
  await press(/^Paving raised/);
  await page
    .getByLabel(t('capture.photos.name', { number: 1, label: 'Path to the bins' }))
    .locator('img')
    .waitFor();
  await capture('detail');
  await press(t('defects.detail.markFixed'));
  await capture('fixed');
  await press(t('defects.detail.reopen'));
  await capture('reopen');
  await press(t('common.cancel'));
  await press(t('common.back'));
  await press(new RegExp(`^${t('defects.status.fixed')}`), 'radio');
  await capture('fixed-list');
}
