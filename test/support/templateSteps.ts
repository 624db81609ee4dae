import { fireEvent, screen } from '@testing-library/react-native';

import type { FormTemplate } from '@/domain/entities/template';

import { STAIRWELL_INSPECTION } from '../../dev/seed/inspectionTemplate';
import { seedOrganization, type SeededOrganization } from '../../dev/seed/seedOrganization';
import { seedTemplate } from '../../dev/seed/seedRecords';
import { admin } from './admin';
import { enterText, launchAppAs, navigateTo, performAction, press } from './renderApp';
import { fetchServerRows } from './seedInspection';
import type { TestDevice } from './testDevice';

/** Seeds version 1 of the template `stairwell`, and opens it from the list as the admin. */
export async function openBuilder(
  content = STAIRWELL_INSPECTION,
): Promise<SeededOrganization & { device: TestDevice }> {
  const seeded = await seedOrganization(admin);
  await seedTemplate(seeded, content, { templateId: 'stairwell' });
  const device = await launchAppAs(seeded.users.admin, '/templates');
  await navigateTo('/templates/stairwell');
  return { ...seeded, device };
}

export async function setSwitch(label: string, isOn: boolean): Promise<void> {
  const control = await screen.findByRole('switch', { name: label });
  await performAction(() => fireEvent(control, 'valueChange', isOn));
}

/** Opens the editor of a new field, and enters its label. */
export async function startField(sectionTitle: string, typeName: string, label: string): Promise<void> {
  await press(`Add field to ${sectionTitle}`);
  await press(typeName);
  await enterText('Question or label', label);
}

export async function confirmPublication(): Promise<void> {
  await press('Publish');
  await screen.findByText(/^Publish version \d+\?$/);
  await press('Publish');
}

/** Publishes the open template, and returns the server's last version. */
export async function publishDraft(seeded: SeededOrganization): Promise<FormTemplate | undefined> {
  await confirmPublication();
  await screen.findByLabelText('Search templates');
  return (await fetchServerRows(seeded, 'templates')).at(-1);
}
