import type { TemplateContent } from '@/domain/entities/template';
import { createChecklistItem } from '@/domain/forms/values';

import { seedOrganization } from '../../seed/seedOrganization';
import { seedAnswers, seedProcess } from '../../seed/seedProcess';
import { seedContact, seedProperty, seedTemplate } from '../../seed/seedRecords';
import { drawStroke, signField } from '../captureSteps';
import type { ScenarioContext } from '../scenarioContext';

const CELLAR_HANDOVER: TemplateContent = {
  kind: 'tenant_change',
  title: 'Cellar handover',
  isGpsRequired: false,
  schema: {
    sections: [
      {
        key: 'cellar',
        title: 'Cellar',
        fields: [
          {
            key: 'condition',
            label: 'Condition',
            type: 'checklist',
            required: true,
            options: ['Door', 'Floor'],
          },
          { key: 'keyCount', label: 'Keys returned', type: 'number', required: true },
        ],
      },
      {
        key: 'signatures',
        title: 'Signatures',
        description: 'The parties confirm that this record is correct.',
        fields: [
          { key: 'tenant', label: 'Tenant', type: 'signature', required: true, canDecline: true },
          { key: 'landlord', label: 'Landlord', type: 'signature', required: true },
        ],
      },
    ],
  },
};

export default async function captureSignatures(context: ScenarioContext): Promise<void> {
  const { admin, page, t, signIn, openApp, press, capture } = context;
  const seeded = await seedOrganization(admin);
  const template = await seedTemplate(seeded, CELLAR_HANDOVER);
  const { id: propertyId } = await seedProperty(seeded);
  const contactIds = [(await seedContact(seeded, { propertyId })).id];
  const process = await seedProcess(seeded, { template, propertyId, contactIds, status: 'in_progress' });
  await seedAnswers(seeded, process, {
    'condition.0': { rating: 'defect', note: 'The lock sticks', severity: 'routine' },
    'condition.1': createChecklistItem('ok'),
  });
  await signIn(seeded.users.worker);
  await openApp(`/processes/${process.id}/form`);

  await press(t('capture.signature.sign', { label: 'Tenant' }));
  await capture('summary-incomplete');
  await press(t('common.back'));
  await page.getByRole('textbox', { name: 'Keys returned' }).fill('2');
  await press(t('capture.signature.sign', { label: 'Tenant' }));
  await capture('summary');
  await press(t('capture.signature.continue'));
  await press(t('capture.signature.save'));
  await capture('pad-empty');
  await drawStroke(context);
  await capture('pad');
  await press(t('capture.signature.outcomes.refused'), 'radio');
  await page.getByRole('textbox', { name: t('capture.signature.note') }).fill('Disputes the door lock.');
  await capture('refused');
  await press(t('capture.signature.saveNote'));

  await signField(context, 'Landlord');
  const removeLabel = t('capture.signature.remove', { label: 'Landlord' });
  await page.getByLabel(removeLabel).scrollIntoViewIfNeeded();
  await capture('fields');
  await press(removeLabel);
  await capture('remove-dialog');

  await openApp(`/processes/${process.id}/signature?valueKey=unknown`);
  await page.getByText(t('capture.fieldUnavailable.title')).waitFor();
  await capture('unavailable');
}
