import type { TemplateContent } from '../../entities/template';
import type { Language } from '../../primitives';
import { createBuildingAcceptanceTemplate } from './buildingAcceptance';
import { createBuildingProgressTemplate } from './buildingProgress';
import { createHandoverTemplate } from './handover';
import { createLocalize, type Localize } from './localize';
import { createPropertyInspectionTemplate } from './propertyInspection';
import { createSafetyCheckTemplate } from './safetyCheck';
import { createVacantFlatTemplate } from './vacantFlat';
import { createWinterServiceTemplate } from './winterService';
import { createWorkSlipTemplate } from './workSlip';

export const STARTER_IDS = [
  'handover',
  'vacantFlat',
  'propertyInspection',
  'buildingAcceptance',
  'buildingProgress',
  'safetyCheck',
  'winterService',
  'workSlip',
] as const;
export type StarterId = (typeof STARTER_IDS)[number];

const STARTER_FACTORIES: Record<StarterId, (localize: Localize) => TemplateContent> = {
  handover: createHandoverTemplate,
  vacantFlat: createVacantFlatTemplate,
  propertyInspection: createPropertyInspectionTemplate,
  buildingAcceptance: createBuildingAcceptanceTemplate,
  buildingProgress: createBuildingProgressTemplate,
  safetyCheck: createSafetyCheckTemplate,
  winterService: createWinterServiceTemplate,
  workSlip: createWorkSlipTemplate,
};

/** Keys are the same in every language. */
export function getStarterTemplate(id: StarterId, language: Language): TemplateContent {
  return STARTER_FACTORIES[id](createLocalize(language));
}

export interface StarterTemplate {
  id: StarterId;
  content: TemplateContent;
}

export function listStarterTemplates(language: Language): StarterTemplate[] {
  return STARTER_IDS.map((id) => ({ id, content: getStarterTemplate(id, language) }));
}
