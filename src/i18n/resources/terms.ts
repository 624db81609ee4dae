// The words for the domain's enumerations, the same on every screen and in the report.

const en = {
  kind: {
    tenant_change: 'Tenant change',
    refurbishment: 'Refurbishment',
    inspection: 'Inspection',
    acceptance: 'Building acceptance',
    safety: 'Safety check',
    winter_service: 'Winter service',
    time: 'Work slip',
    custom: 'Other',
  },
  status: {
    draft: 'Draft',
    assigned: 'Assigned',
    in_progress: 'In progress',
    submitted: 'Submitted',
    returned: 'Returned',
    approved: 'Approved',
    cancelled: 'Cancelled',
  },
  role: { worker: 'Field worker', manager: 'Manager', admin: 'Admin' },
  contactKind: {
    tenant: 'Tenant',
    contractor: 'Contractor',
    owner: 'Owner',
    authority: 'Authority',
    other: 'Other',
  },
  severity: { danger: 'Danger', urgent: 'Urgent', routine: 'Routine', cosmetic: 'Cosmetic' },
  rating: { ok: 'OK', defect: 'Defect', not_applicable: 'N/A' },
  meterType: {
    electricity: 'Electricity',
    gas: 'Gas',
    cold_water: 'Cold water',
    hot_water: 'Hot water',
    heat: 'Heat',
    other: 'Other meter',
  },
  signatureOutcome: { signed: 'Signed', refused: 'Refused to sign', absent: 'Absent' },
  gps: { unavailable: 'not available', approximate: 'approximate' },
};

const de: typeof en = {
  kind: {
    tenant_change: 'Mieterwechsel',
    refurbishment: 'Sanierung',
    inspection: 'Begehung',
    acceptance: 'Bauabnahme',
    safety: 'Verkehrssicherung',
    winter_service: 'Winterdienst',
    time: 'Arbeitsnachweis',
    custom: 'Sonstiges',
  },
  status: {
    draft: 'Entwurf',
    assigned: 'Zugewiesen',
    in_progress: 'In Arbeit',
    submitted: 'Eingereicht',
    returned: 'Zurückgegeben',
    approved: 'Freigegeben',
    cancelled: 'Storniert',
  },
  role: { worker: 'Außendienst', manager: 'Verwaltung', admin: 'Admin' },
  contactKind: {
    tenant: 'Mietpartei',
    contractor: 'Fachbetrieb',
    owner: 'Eigentümer',
    authority: 'Behörde',
    other: 'Sonstige',
  },
  severity: { danger: 'Gefahr', urgent: 'Dringend', routine: 'Normal', cosmetic: 'Optisch' },
  rating: { ok: 'OK', defect: 'Mangel', not_applicable: 'Entfällt' },
  meterType: {
    electricity: 'Strom',
    gas: 'Gas',
    cold_water: 'Kaltwasser',
    hot_water: 'Warmwasser',
    heat: 'Wärme',
    other: 'Anderer Zähler',
  },
  signatureOutcome: { signed: 'Unterschrieben', refused: 'Unterschrift verweigert', absent: 'Abwesend' },
  gps: { unavailable: 'nicht verfügbar', approximate: 'ungefähr' },
};

export const terms = { en, de };
