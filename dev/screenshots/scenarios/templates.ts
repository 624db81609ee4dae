import { getStarterTemplate, listStarterTemplates } from '@/domain/templates/starters';
import { createLocalize } from '@/domain/templates/starters/localize';
import { findLanguage } from '@/i18n/createI18n';

import { seedOrganization } from '../../seed/seedOrganization';
import { seedTemplate } from '../../seed/seedRecords';
import type { ScenarioContext } from '../scenarioContext';

async function captureBlankTemplate({ t, press, fillField, capture }: ScenarioContext): Promise<void> {
  await capture('empty', t('templates.empty.title'));
  await press(t('templates.newTemplate'));
  await capture('new');
  await press(new RegExp(t('templates.blank.title')));
  await capture('blank');
  await press(t('templates.publish.action'));
  await capture('publish-errors');
  await press(t('common.close'));

  await press(new RegExp(t('templates.field.add')));
  await capture('field-types');
  await press(t('templates.types.number'));
  await fillField(t('templates.field.min'), '10');
  await fillField(t('templates.field.max'), '5');
  await press(t('common.save'));
  await capture('field-errors');
}

export default async function captureTemplates(context: ScenarioContext): Promise<void> {
  const { admin, page, t, signIn, openApp, setOffline, press, pressByPrefix, scrollToText, capture } =
    context;
  const seeded = await seedOrganization(admin);
  await signIn(seeded.users.admin);
  await openApp('/templates');
  await captureBlankTemplate(context);

  const language = findLanguage([await page.evaluate<string>('navigator.language')]);
  const localize = createLocalize(language);
  const handover = getStarterTemplate('handover', language);
  for (const { id, content } of listStarterTemplates(language))
    await seedTemplate(seeded, content, { templateId: id });
  await openApp('/templates');
  await press(new RegExp(handover.title));
  await capture('builder');
  await press(t('templates.preview.action'));
  await capture('preview');
  await press(t('common.back'));

  const occasionLabel = localize('Type of handover', 'Art der Übergabe');
  await pressByPrefix(occasionLabel);
  await capture('field-options');
  await press(t('common.back'));
  await pressByPrefix(localize('Forwarding address', 'Neue Anschrift'));
  await scrollToText(t('templates.condition.equals'));
  await capture('field-condition');
  await press(t('common.back'));
  await press(t('templates.section.editNamed', { name: localize('Rooms', 'Räume') }));
  await capture('section');
  await press(t('common.back'));
  await capture('outline');

  await press(t('templates.field.actions', { name: occasionLabel }));
  await capture('field-menu');
  await press(t('templates.field.moveToSection'));
  await capture('move-to-section');
  await press(t('common.close'));
  await press(t('templates.section.actions', { name: localize('Rooms', 'Räume') }));
  await capture('section-menu');
  await press(t('templates.reorder'));
  await capture('reorder');
  await press(t('common.done'));
  await press(t('templates.field.actions', { name: occasionLabel }));
  await press(t('common.remove'));
  await capture('removed');
  await press(t('templates.field.actions', { name: localize('Forwarding address', 'Neue Anschrift') }));
  await press(t('common.remove'));
  await press(t('templates.publish.action'));
  await capture('publish-dialog');

  await seedTemplate(seeded, { ...handover, isGpsRequired: true }, { templateId: 'handover', version: 2 });
  await openApp('/templates');
  await scrollToText(t('templates.version', { version: 2 }));
  await capture('list');
  await press(new RegExp(handover.title));
  await setOffline(true);
  await capture('outdated-offline');
  await press(t('templates.menu.title'));
  await capture('menu');
  await press(t('templates.menu.versions'));
  await capture('versions');
  await pressByPrefix(t('templates.version', { version: 1 }));
  await capture('restore-dialog');
  await press(t('common.cancel'));
  await press(t('templates.menu.title'));
  await press(t('templates.menu.discard'));
  await capture('discard-dialog');
}
