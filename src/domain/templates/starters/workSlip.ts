import type { TemplateContent } from '../../entities/template';
import type { Localize } from './localize';

export function createWorkSlipTemplate(localize: Localize): TemplateContent {
  return {
    kind: 'time',
    title: localize('Work slip', 'Arbeitsnachweis'),
    isGpsRequired: false,
    schema: {
      sections: [
        {
          key: 'work',
          title: localize('Work', 'Arbeit'),
          description: localize(
            'Hours come from the time recorded for this task.',
            'Die Stunden ergeben sich aus den erfassten Zeiten dieses Vorgangs.',
          ),
          fields: [
            { key: 'workDate', label: localize('Date', 'Datum'), type: 'date', required: true },
            {
              key: 'activity',
              label: localize('Activity', 'Tätigkeit'),
              type: 'single_choice',
              required: true,
              options: [
                localize('Repair', 'Reparatur'),
                localize('Maintenance', 'Wartung'),
                localize('Cleaning', 'Reinigung'),
                localize('Gardening', 'Gartenpflege'),
                localize('Emergency call-out', 'Notdienst'),
                localize('Other', 'Sonstiges'),
              ],
            },
            {
              key: 'workDone',
              label: localize('Work done', 'Ausgeführte Arbeiten'),
              type: 'text',
              required: true,
            },
          ],
        },
        {
          key: 'materials',
          title: localize('Materials', 'Material'),
          description: localize(
            'Add one entry for each item used.',
            'Legen Sie für jeden verbrauchten Artikel einen Eintrag an.',
          ),
          isRepeatable: true,
          instanceNames: [
            localize('LED lamp', 'LED-Leuchtmittel'),
            localize('Seal', 'Dichtung'),
            localize('Lock cylinder', 'Schließzylinder'),
            localize('Small parts', 'Kleinmaterial'),
          ],
          fields: [
            {
              key: 'quantity',
              label: localize('Quantity', 'Menge'),
              type: 'number',
              required: false,
              min: 0,
            },
          ],
        },
        {
          key: 'billing',
          title: localize('Billing', 'Abrechnung'),
          fields: [
            {
              key: 'distance',
              label: localize('Distance (km)', 'Fahrtstrecke (km)'),
              type: 'number',
              required: false,
              min: 0,
            },
            {
              key: 'isChargeable',
              label: localize('Chargeable to the customer?', 'Wird dem Kunden berechnet?'),
              type: 'yes_no',
              required: true,
            },
            {
              key: 'customerSignature',
              label: localize('Customer', 'Kunde'),
              type: 'signature',
              required: true,
              showIf: { key: 'isChargeable', equals: true },
              canDecline: true,
            },
          ],
        },
      ],
    },
  };
}
