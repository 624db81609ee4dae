import type { TemplateContent } from '../../entities/template';
import type { Localize } from './localize';

export function createHandoverTemplate(localize: Localize): TemplateContent {
  const moveOut = localize('Move-out', 'Auszug');
  return {
    kind: 'tenant_change',
    title: localize('Flat handover', 'Wohnungsübergabe'),
    isGpsRequired: false,
    schema: {
      sections: [
        {
          key: 'appointment',
          title: localize('Occasion', 'Anlass'),
          fields: [
            {
              key: 'occasion',
              label: localize('Type of handover', 'Art der Übergabe'),
              type: 'single_choice',
              required: true,
              options: [localize('Move-in', 'Einzug'), moveOut, localize('Pre-inspection', 'Vorabnahme')],
            },
            { key: 'handoverDate', label: localize('Date', 'Datum'), type: 'date', required: true },
            {
              key: 'forwardingAddress',
              label: localize('Forwarding address', 'Neue Anschrift'),
              type: 'text',
              required: false,
              showIf: { key: 'occasion', equals: moveOut },
            },
          ],
        },
        {
          key: 'rooms',
          title: localize('Rooms', 'Räume'),
          isRepeatable: true,
          instanceNames: [
            localize('Hallway', 'Flur'),
            localize('Kitchen', 'Küche'),
            localize('Bathroom', 'Bad'),
            localize('Living room', 'Wohnzimmer'),
            localize('Bedroom', 'Schlafzimmer'),
            localize('Second bedroom', 'Kinderzimmer'),
            localize('Balcony', 'Balkon'),
            localize('Cellar', 'Keller'),
          ],
          fields: [
            {
              key: 'roomCondition',
              label: localize('Condition', 'Zustand'),
              type: 'checklist',
              required: true,
              options: [
                localize('Walls', 'Wände'),
                localize('Ceiling', 'Decke'),
                localize('Floor', 'Boden'),
                localize('Skirting', 'Fußleisten'),
                localize('Door', 'Tür'),
                localize('Windows', 'Fenster'),
                localize('Shutters', 'Rollläden'),
                localize('Radiator', 'Heizkörper'),
                localize('Sockets', 'Steckdosen'),
                localize('Fittings', 'Einbauten'),
              ],
            },
            { key: 'roomPhotos', label: localize('Photos', 'Fotos'), type: 'photo', required: false },
            { key: 'roomNote', label: localize('Note', 'Bemerkung'), type: 'text', required: false },
          ],
        },
        {
          key: 'general',
          title: localize('General', 'Allgemeines'),
          fields: [
            {
              key: 'isEmptied',
              label: localize('Flat emptied?', 'Wohnung geräumt?'),
              type: 'yes_no',
              required: false,
            },
            {
              key: 'isSwept',
              label: localize('Swept clean?', 'Besenrein?'),
              type: 'yes_no',
              required: false,
            },
            {
              key: 'hasWorkingSmokeAlarms',
              label: localize('Smoke alarms work?', 'Rauchwarnmelder funktionieren?'),
              type: 'yes_no',
              required: false,
            },
            {
              key: 'hasMould',
              label: localize('Any mould?', 'Schimmel vorhanden?'),
              type: 'yes_no',
              required: false,
            },
            {
              key: 'mouldPhotos',
              label: localize('Photo of the mould', 'Foto des Schimmels'),
              type: 'photo',
              required: true,
              showIf: { key: 'hasMould', equals: true },
            },
          ],
        },
        {
          key: 'meters',
          title: localize('Meters', 'Zähler'),
          description: localize(
            'Read water meters to three decimal places.',
            'Wasserzähler mit drei Nachkommastellen ablesen.',
          ),
          isRepeatable: true,
          instanceNames: [
            localize('Electricity', 'Strom'),
            localize('Gas', 'Gas'),
            localize('Cold water', 'Kaltwasser'),
            localize('Hot water', 'Warmwasser'),
            localize('Heat', 'Wärme'),
          ],
          fields: [
            {
              key: 'meterReading',
              label: localize('Meter reading', 'Zählerstand'),
              type: 'meter_reading',
              required: true,
            },
            {
              key: 'meterPhoto',
              label: localize('Photo of the meter', 'Foto des Zählers'),
              type: 'photo',
              required: false,
            },
          ],
        },
        {
          key: 'keys',
          title: localize('Keys', 'Schlüssel'),
          isRepeatable: true,
          instanceNames: [
            localize('Front door', 'Haustür'),
            localize('Flat door', 'Wohnungstür'),
            localize('Letterbox', 'Briefkasten'),
            localize('Cellar door', 'Kellertür'),
            localize('Garage', 'Garage'),
          ],
          fields: [
            {
              key: 'keyCount',
              label: localize('Handed over', 'Übergeben'),
              type: 'number',
              required: true,
              min: 0,
            },
            {
              key: 'missingKeyCount',
              label: localize('Missing', 'Fehlend'),
              type: 'number',
              required: false,
              min: 0,
            },
          ],
        },
        {
          key: 'defects',
          title: localize('Defects', 'Mängel'),
          fields: [
            {
              key: 'defectList',
              label: localize('Other defects', 'Weitere Mängel'),
              type: 'defect_list',
              required: false,
            },
          ],
        },
        {
          key: 'agreements',
          title: localize('Agreements', 'Vereinbarungen'),
          fields: [
            {
              key: 'tenantWork',
              label: localize('Work the tenant takes on', 'Arbeiten, die die Mietpartei übernimmt'),
              type: 'text',
              required: false,
            },
            {
              key: 'tenantWorkDeadline',
              label: localize('To be done by', 'Zu erledigen bis'),
              type: 'date',
              required: false,
            },
            {
              key: 'tenantObjections',
              label: localize('Tenant’s objections', 'Einwände der Mietpartei'),
              type: 'text',
              required: false,
            },
          ],
        },
        {
          key: 'signatures',
          title: localize('Signatures', 'Unterschriften'),
          description: localize(
            'We inspected the flat together. This record shows its condition, the meter readings and the keys as found today.',
            'Wir haben die Wohnung gemeinsam besichtigt. Dieses Protokoll gibt Zustand, Zählerstände und Schlüssel wie heute vorgefunden wieder.',
          ),
          fields: [
            {
              key: 'tenantSignature',
              label: localize('Tenant', 'Mietpartei'),
              type: 'signature',
              required: true,
              canDecline: true,
            },
            {
              key: 'staffSignature',
              label: localize('For the landlord', 'Für den Vermieter'),
              type: 'signature',
              required: true,
            },
          ],
        },
      ],
    },
  };
}
