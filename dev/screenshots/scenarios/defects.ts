import { seedDemoCompany } from '../../seed/seedDemoCompany';
import type { ScenarioContext } from '../scenarioContext';

export default async function captureDefects({
  admin,
  page,
  t,
  signIn,
  openApp,
  press,
  capture,
}: ScenarioContext): Promise<void> {
  const seeded = await seedDemoCompany(admin);
  await signIn(seeded.users.manager);

  await openApp('/defects');
  await page.getByText(t('defects.followUp.create')).waitFor();
  await capture('list');
  await press(t('defects.followUp.create'));
  await page.getByRole('checkbox').first().click();
  await capture('follow-up');
  await press(t('common.cancel'));
  await press(new RegExp(`^${t('defects.status.fixed')}`), 'radio');
  await capture('fixed-list');

  await openApp('/properties/muehlen');
  await page.getByText(t('defects.showAll')).scrollIntoViewIfNeeded();
  await capture('property');
  await press(t('defects.showAll'));
  await press(/^One cracked tile/);
  await page
    .getByLabel(t('capture.photos.name', { number: 1, label: 'Kitchen · Floor' }))
    .locator('img')
    .waitFor();
  await capture('detail');
  await press(t('defects.detail.markFixed'));
  await capture('fixed');
  await press(t('defects.detail.reopen'));
  await capture('reopen');
  await press(t('common.cancel'));
  await press(t('common.back'));
  await capture('empty');
}
