import type { TemplateContent } from '../../entities/template';
import type { Localize } from './localize';

export function createVacantFlatTemplate(localize: Localize): TemplateContent {
  return {
    kind: 'refurbishment',
    title: localize('Vacant flat refurbishment', 'Sanierung Leerwohnung'),
    isGpsRequired: false,
    schema: {
      sections: [
        {
          key: 'vacancy',
          title: localize('Vacancy', 'Leerstand'),
          fields: [
            {
              key: 'vacantSince',
              label: localize('Vacant since', 'Leer seit'),
              type: 'date',
              required: true,
            },
            {
              key: 'targetLettingDate',
              label: localize('Target letting date', 'Geplante Vermietung'),
              type: 'date',
              required: true,
            },
            {
              key: 'scope',
              label: localize('Scope', 'Umfang'),
              type: 'single_choice',
              required: true,
              options: [
                localize('Cleaning', 'Reinigung'),
                localize('Standard', 'Standard'),
                localize('Major', 'Umfassend'),
              ],
            },
          ],
        },
        {
          key: 'securing',
          title: localize('Securing', 'Sicherung'),
          fields: [
            {
              key: 'securingChecklist',
              label: localize('Flat secured', 'Wohnung gesichert'),
              type: 'checklist',
              required: false,
              options: [
                localize('Stopcock closed', 'Wasser abgesperrt'),
                localize('Gas shut off', 'Gas abgesperrt'),
                localize('Frost protection', 'Frostschutz'),
                localize('Taps flushed', 'Leitungen gespült'),
                localize('Windows closed', 'Fenster geschlossen'),
              ],
            },
          ],
        },
        {
          key: 'hazards',
          title: localize('Hazards', 'Schadstoffe'),
          fields: [
            {
              key: 'asbestos',
              label: localize('Asbestos', 'Asbest'),
              type: 'single_choice',
              required: true,
              options: [
                localize('None', 'Kein Verdacht'),
                localize('Suspected', 'Verdacht'),
                localize('Confirmed', 'Bestätigt'),
              ],
            },
            {
              key: 'hasLeadPipes',
              label: localize('Lead pipes?', 'Bleileitungen?'),
              type: 'yes_no',
              required: false,
            },
            {
              key: 'hasMould',
              label: localize('Any mould?', 'Schimmel vorhanden?'),
              type: 'yes_no',
              required: false,
            },
          ],
        },
        {
          key: 'workItems',
          title: localize('Work items', 'Arbeiten'),
          description: localize(
            'Add one entry for each job and name it after the room.',
            'Legen Sie für jede Arbeit einen Eintrag an und benennen Sie ihn nach dem Raum.',
          ),
          isRepeatable: true,
          instanceNames: [
            localize('Whole flat', 'Ganze Wohnung'),
            localize('Hallway', 'Flur'),
            localize('Kitchen', 'Küche'),
            localize('Bathroom', 'Bad'),
            localize('Living room', 'Wohnzimmer'),
            localize('Bedroom', 'Schlafzimmer'),
          ],
          fields: [
            {
              key: 'trade',
              label: localize('Trade', 'Gewerk'),
              type: 'single_choice',
              required: true,
              options: [
                localize('Painting', 'Maler'),
                localize('Flooring', 'Bodenleger'),
                localize('Tiling', 'Fliesenleger'),
                localize('Plumbing', 'Sanitär'),
                localize('Heating', 'Heizung'),
                localize('Electrical', 'Elektro'),
                localize('Joinery', 'Tischler'),
                localize('Cleaning', 'Reinigung'),
                localize('Other', 'Sonstiges'),
              ],
            },
            {
              key: 'work',
              label: localize('Work to be done', 'Auszuführende Arbeit'),
              type: 'text',
              required: true,
            },
            {
              key: 'quantity',
              label: localize('Quantity', 'Menge'),
              type: 'number',
              required: false,
              min: 0,
            },
            {
              key: 'quantityUnit',
              label: localize('Unit', 'Einheit'),
              type: 'single_choice',
              required: false,
              options: [
                localize('m²', 'm²'),
                localize('m', 'm'),
                localize('Pieces', 'Stück'),
                localize('Hours', 'Stunden'),
                localize('Lump sum', 'Pauschal'),
              ],
            },
            {
              key: 'estimate',
              label: localize('Estimate (€)', 'Kostenschätzung (€)'),
              type: 'number',
              required: false,
              min: 0,
            },
            { key: 'contractor', label: localize('Contractor', 'Firma'), type: 'text', required: false },
            { key: 'isDone', label: localize('Done?', 'Erledigt?'), type: 'yes_no', required: false },
            { key: 'workPhotos', label: localize('Photos', 'Fotos'), type: 'photo', required: false },
          ],
        },
        {
          key: 'tests',
          title: localize('Tests', 'Prüfungen'),
          fields: [
            {
              key: 'testChecklist',
              label: localize('Test results', 'Prüfergebnisse'),
              type: 'checklist',
              required: true,
              options: [
                localize('Electrical', 'Elektrik'),
                localize('Gas', 'Gas'),
                localize('Smoke alarms', 'Rauchwarnmelder'),
                localize('Leaks', 'Dichtheit'),
              ],
            },
          ],
        },
        {
          key: 'result',
          title: localize('Result', 'Ergebnis'),
          fields: [
            {
              key: 'isReadyToLet',
              label: localize('Ready to let?', 'Vermietbar?'),
              type: 'yes_no',
              required: true,
            },
            {
              key: 'newLettingDate',
              label: localize('New letting date', 'Neuer Vermietungstermin'),
              type: 'date',
              required: true,
              showIf: { key: 'isReadyToLet', equals: false },
            },
            {
              key: 'defectList',
              label: localize('Remaining defects', 'Restmängel'),
              type: 'defect_list',
              required: false,
            },
            {
              key: 'staffSignature',
              label: localize('Checked by', 'Geprüft von'),
              type: 'signature',
              required: true,
            },
          ],
        },
      ],
    },
  };
}
