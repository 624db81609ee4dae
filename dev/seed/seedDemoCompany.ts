import type { TemplateContent } from '@/domain/entities/template';
import type { Process } from '@/domain/processes/process';
import { listStarterTemplates } from '@/domain/templates/starters';

import type { AdminServices } from '../../functions/src/initializeAdmin';
import { createPortfolio } from './demo/portfolio';
import { PROCESS_PLANS, type DemoTemplateId } from './demo/processPlans';
import { seedDemoDefects } from './demo/seedDemoDefects';
import { seedDemoSchedules } from './demo/seedDemoSchedules';
import { seedPlannedProcess } from './demo/seedPlannedProcess';
import { SMOKE_ALARM_TEMPLATE } from './demo/smokeAlarmTemplate';
import { createProcessEntries, createShiftEntries } from './demo/timeEntries';
import { seedOrganization, seedRows, type SeededOrganization } from './seedOrganization';
import { seedTemplate } from './seedRecords';
import { seedTimeEntries } from './seedTimeEntries';

/** Seeds a week of a Berlin housing company, relative to today. */
export async function seedDemoCompany(
  admin: AdminServices,
  emailDomain?: string,
): Promise<SeededOrganization> {
  const seeded = await seedOrganization(admin, emailDomain);
  const { organization, users } = seeded;
  const portfolio = createPortfolio(organization.id);

  async function seedTemplateWithProcesses(
    templateId: DemoTemplateId,
    content: TemplateContent,
  ): Promise<Process[]> {
    const template = await seedTemplate(seeded, content, { templateId });
    const plans = PROCESS_PLANS.filter((plan) => plan.templateId === templateId);
    return Promise.all(plans.map((plan) => seedPlannedProcess(seeded, portfolio, template, plan)));
  }

  const processLists = await Promise.all([
    ...listStarterTemplates(organization.language).map(({ id, content }) =>
      seedTemplateWithProcesses(id, content),
    ),
    seedTemplateWithProcesses('smokeAlarms', SMOKE_ALARM_TEMPLATE),
  ]);
  await Promise.all([
    seedRows(seeded, 'properties', portfolio.properties),
    seedRows(seeded, 'units', portfolio.units),
    seedRows(seeded, 'contacts', portfolio.contacts),
    seedDemoSchedules(seeded, portfolio),
    seedTimeEntries(seeded, [
      ...createProcessEntries(processLists.flat()),
      ...createShiftEntries(users.worker.id),
      ...createShiftEntries(users.secondWorker.id),
    ]),
  ]);
  await seedDemoDefects(seeded, processLists.flat());
  return seeded;
}
