import { createChecklistItem } from '@/domain/forms/values';
import type { ProcessStatus } from '@/domain/processes/process';
import type { StarterId } from '@/domain/templates/starters';

import type { LoginName } from '../../testLogins';
import type { SampleImageName } from '../sampleImages';
import { createDefectItem, type SampleValues } from '../samples/sample';
import type { DemoPartnerId, DemoPropertyId } from './portfolio';

export type DemoTemplateId = StarterId | 'smokeAlarms';

export interface MessagePlan {
  author: LoginName;
  body: string;
  imageName?: SampleImageName;
}

export interface ProcessPlan {
  templateId: DemoTemplateId;
  status: ProcessStatus;
  /** Ignored for a draft. */
  assignee: LoginName;
  /** Days from today to the due date. */
  dueDayOffset: number;
  propertyId: DemoPropertyId;
  /** The unit's tenant becomes a contact of the process. */
  unitNumber?: number;
  partnerId?: DemoPartnerId;
  /** Replace the sample answers with the same keys. */
  values?: SampleValues;
  returnComment?: string;
  messages?: MessagePlan[];
}

const MOVE_IN_VALUES: SampleValues = {
  occasion: 'Move-in',
  forwardingAddress: null,
  'rooms.kitchen.roomCondition.2': createDefectItem('cosmetic', 'One cracked tile in front of the oven'),
  'rooms.bathroom.roomCondition.9': createChecklistItem('ok'),
  'rooms.livingRoom.roomCondition.0': createChecklistItem('ok'),
  'keys.letterbox.keyCount': 2,
  'keys.letterbox.missingKeyCount': 0,
  tenantWork: null,
  tenantWorkDeadline: null,
  tenantObjections: null,
};

function assignPlans(assignee: LoginName, plans: Omit<ProcessPlan, 'assignee'>[]): ProcessPlan[] {
  return plans.map((plan) => ({ ...plan, assignee }));
}

const WORKER_PLANS = assignPlans('worker', [
  {
    templateId: 'handover',
    status: 'assigned',
    dueDayOffset: 0,
    propertyId: 'muehlen',
    unitNumber: 3,
    messages: [
      { author: 'manager', body: 'Ms Lindqvist expects you at 2 pm. Please ask for her forwarding address.' },
      { author: 'worker', body: 'Will do. Is the electricity meter in the flat?' },
      { author: 'manager', body: 'In the cellar, second door on the left. There is no signal down there.' },
    ],
  },
  {
    templateId: 'handover',
    status: 'approved',
    dueDayOffset: -940,
    propertyId: 'muehlen',
    unitNumber: 3,
    values: MOVE_IN_VALUES,
  },
  {
    templateId: 'handover',
    status: 'submitted',
    dueDayOffset: -1,
    propertyId: 'schoenhauser',
    unitNumber: 6,
    messages: [{ author: 'worker', body: 'One letterbox key is missing. Shall I order a new lock?' }],
  },
  { templateId: 'propertyInspection', status: 'in_progress', dueDayOffset: 0, propertyId: 'flora' },
  {
    templateId: 'safetyCheck',
    status: 'returned',
    dueDayOffset: -2,
    propertyId: 'binz',
    partnerId: 'council',
    returnComment: 'Please check the attic of the rear building too. The key is in the office.',
    messages: [
      {
        author: 'worker',
        body: 'Trip hazard on the way to the bins. I have closed the path.',
        imageName: 'raised-paving.jpg',
      },
      { author: 'manager', body: 'Thank you. The paving will be relaid this week.' },
    ],
  },
  { templateId: 'vacantFlat', status: 'assigned', dueDayOffset: 2, propertyId: 'binz', unitNumber: 7 },
  { templateId: 'smokeAlarms', status: 'assigned', dueDayOffset: 4, propertyId: 'wollank', unitNumber: 2 },
  { templateId: 'winterService', status: 'approved', dueDayOffset: -3, propertyId: 'muehlen' },
  { templateId: 'workSlip', status: 'approved', dueDayOffset: -4, propertyId: 'kavalier', unitNumber: 4 },
  { templateId: 'workSlip', status: 'cancelled', dueDayOffset: -5, propertyId: 'daenen', unitNumber: 5 },
]);

const SECOND_WORKER_PLANS = assignPlans('secondWorker', [
  { templateId: 'winterService', status: 'assigned', dueDayOffset: 0, propertyId: 'tegeler' },
  { templateId: 'winterService', status: 'submitted', dueDayOffset: -1, propertyId: 'soldiner' },
  {
    templateId: 'vacantFlat',
    status: 'submitted',
    dueDayOffset: -2,
    propertyId: 'bizet',
    unitNumber: 4,
    partnerId: 'painter',
    messages: [
      { author: 'secondWorker', body: 'Painting is finished. The tiler can only come in two weeks.' },
      { author: 'manager', body: 'Then we move the viewing. I will tell the applicants.' },
    ],
  },
  { templateId: 'propertyInspection', status: 'approved', dueDayOffset: -4, propertyId: 'daenen' },
  { templateId: 'safetyCheck', status: 'approved', dueDayOffset: -6, propertyId: 'kavalier' },
  { templateId: 'propertyInspection', status: 'assigned', dueDayOffset: -1, propertyId: 'wollank' },
  { templateId: 'handover', status: 'assigned', dueDayOffset: 3, propertyId: 'pistorius', unitNumber: 1 },
]);

const MANAGER_PLANS = assignPlans('manager', [
  {
    templateId: 'buildingAcceptance',
    status: 'approved',
    dueDayOffset: -3,
    propertyId: 'gleim',
    partnerId: 'plumber',
  },
  {
    templateId: 'buildingProgress',
    status: 'approved',
    dueDayOffset: -6,
    propertyId: 'pistorius',
    partnerId: 'painter',
  },
  {
    templateId: 'buildingProgress',
    status: 'in_progress',
    dueDayOffset: 1,
    propertyId: 'pistorius',
    partnerId: 'painter',
  },
  { templateId: 'vacantFlat', status: 'draft', dueDayOffset: 9, propertyId: 'flora', unitNumber: 5 },
]);

export const PROCESS_PLANS = [...WORKER_PLANS, ...SECOND_WORKER_PLANS, ...MANAGER_PLANS];
