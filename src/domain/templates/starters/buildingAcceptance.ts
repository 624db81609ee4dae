import type { TemplateContent } from '../../entities/template';
import type { Localize } from './localize';

export function createBuildingAcceptanceTemplate(localize: Localize): TemplateContent {
  const partial = localize('Partial acceptance', 'Teilabnahme');
  const refused = localize('Refused', 'Verweigert');
  return {
    kind: 'acceptance',
    title: localize('Building acceptance', 'Bauabnahme'),
    isGpsRequired: false,
    schema: {
      sections: [
        {
          key: 'order',
          title: localize('Order', 'Auftrag'),
          fields: [
            { key: 'trade', label: localize('Trade', 'Gewerk'), type: 'text', required: true },
            {
              key: 'contractor',
              label: localize('Contractor', 'Auftragnehmer'),
              type: 'text',
              required: true,
            },
            {
              key: 'orderNumber',
              label: localize('Order number', 'Auftragsnummer'),
              type: 'text',
              required: false,
            },
            {
              key: 'scope',
              label: localize('Scope', 'Umfang'),
              type: 'single_choice',
              required: true,
              options: [
                localize('Full acceptance', 'Gesamtabnahme'),
                partial,
                localize('Re-inspection', 'Nachabnahme'),
              ],
            },
            {
              key: 'acceptedPart',
              label: localize('Which part?', 'Welcher Teil?'),
              type: 'text',
              required: true,
              showIf: { key: 'scope', equals: partial },
            },
          ],
        },
        {
          key: 'findings',
          title: localize('Findings', 'Feststellungen'),
          fields: [
            {
              key: 'defectList',
              label: localize('Defects and deadlines', 'Mängel und Fristen'),
              type: 'defect_list',
              required: false,
            },
            {
              key: 'unfinishedWork',
              label: localize('Unfinished work', 'Restarbeiten'),
              type: 'text',
              required: false,
            },
            {
              key: 'documents',
              label: localize('Documents handed over', 'Übergebene Unterlagen'),
              type: 'multi_choice',
              required: false,
              options: [
                localize('As-built drawings', 'Bestandspläne'),
                localize('Test certificates', 'Prüfprotokolle'),
                localize('Operating manuals', 'Bedienungsanleitungen'),
                localize('Maintenance instructions', 'Wartungshinweise'),
              ],
            },
          ],
        },
        {
          key: 'outcome',
          title: localize('Result', 'Ergebnis'),
          fields: [
            {
              key: 'result',
              label: localize('Decision', 'Entscheidung'),
              type: 'single_choice',
              required: true,
              options: [
                localize('Accepted', 'Abgenommen'),
                localize('Accepted with defects', 'Mit Mängeln abgenommen'),
                refused,
              ],
            },
            {
              key: 'refusalReason',
              label: localize('Reason for refusal', 'Grund der Verweigerung'),
              type: 'text',
              required: true,
              showIf: { key: 'result', equals: refused },
            },
            {
              key: 'hasReservedDefectRights',
              label: localize(
                'Rights for known defects reserved?',
                'Rechte wegen bekannter Mängel vorbehalten?',
              ),
              type: 'yes_no',
              required: true,
            },
            {
              key: 'hasReservedPenalty',
              label: localize('Contractual penalty reserved?', 'Vertragsstrafe vorbehalten?'),
              type: 'yes_no',
              required: true,
            },
            {
              key: 'objections',
              label: localize('Contractor’s objections', 'Einwände des Auftragnehmers'),
              type: 'text',
              required: false,
            },
          ],
        },
        {
          key: 'warranty',
          title: localize('Warranty', 'Gewährleistung'),
          fields: [
            { key: 'warrantyStart', label: localize('Starts on', 'Beginn'), type: 'date', required: false },
            { key: 'warrantyEnd', label: localize('Ends on', 'Ende'), type: 'date', required: false },
          ],
        },
        {
          key: 'signatures',
          title: localize('Signatures', 'Unterschriften'),
          fields: [
            {
              key: 'clientSignature',
              label: localize('For the client', 'Für den Auftraggeber'),
              type: 'signature',
              required: true,
            },
            {
              key: 'contractorSignature',
              label: localize('For the contractor', 'Für den Auftragnehmer'),
              type: 'signature',
              required: false,
              canDecline: true,
            },
          ],
        },
      ],
    },
  };
}
