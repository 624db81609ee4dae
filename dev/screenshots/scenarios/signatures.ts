import type { TemplateContent } from '@/domain/entities/template';
import { createChecklistItem } from '@/domain/forms/values';

import { seedOrganization } from '../../seed/seedOrganization';
import { seedAnswers } from '../../seed/seedProcess';
import { seedContact } from '../../seed/seedRecords';
import { drawStroke, signField } from '../captureSteps';
import type { ScenarioContext } from '../scenarioContext';
import { seedSiteProcess } from '../seedSiteProcess';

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
  const { admin, page, t, signIn, openApp, press, fillField, capture } = context;
  const seeded = await seedOrganization(admin);
  const tenant = await seedContact(seeded, { name: 'Annemarie Schulze-Delitzsch' });
  const process = await seedSiteProcess(seeded, CELLAR_HANDOVER, {
    contactIds: [tenant.id],
    status: 'in_progress',
  });
  await seedAnswers(seeded, process, {
    'condition.0': { rating: 'defect', note: 'The lock sticks', severity: 'routine' },
    'condition.1': createChecklistItem('ok'),
  });
  await signIn(seeded.users.worker);
  await openApp(`/processes/${process.id}/form`);

  await press(t('capture.signature.sign', { label: 'Tenant' }));
  await capture('summary-incomplete');
  await press(t('capture.signature.backToForm'));
  await fillField('Keys returned', '2');
  await press(t('capture.signature.sign', { label: 'Tenant' }));
  await capture('summary');
  await press(t('capture.signature.continue'));
  await press(t('capture.signature.save'));
  await capture('pad-empty');
  await drawStroke(context);
  await capture('pad');
  await press(t('capture.signature.outcomes.refused'), 'radio');
  await fillField(t('capture.signature.note'), 'Disputes the door lock.');
  await capture('refused');
  await press(t('capture.signature.saveNote'));

  await signField(context, 'Landlord');
  const removeLabel = t('capture.signature.remove', { label: 'Landlord' });
  await page.getByLabel(removeLabel).scrollIntoViewIfNeeded();
  await capture('fields');
  await press(removeLabel);
  await capture('remove-dialog');
  await press(t('common.cancel'));
  await press('Cellar 3/3');
  await press(`Cellar, Floor: ${t('terms.rating.not_applicable')}`, 'checkbox');
  await capture('change-dialog', t('forms.signatureGuard.title'));

  await openApp(`/processes/${process.id}/signature?valueKey=unknown`);
  await capture('unavailable', t('capture.fieldUnavailable.title'));
}
