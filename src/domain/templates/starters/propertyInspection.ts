import type { TemplateContent } from '../../entities/template';
import type { Localize } from './localize';

export function createPropertyInspectionTemplate(localize: Localize): TemplateContent {
  const poor = localize('Poor', 'Mangelhaft');
  return {
    kind: 'inspection',
    title: localize('Property inspection', 'Objektbegehung'),
    isGpsRequired: false,
    schema: {
      sections: [
        {
          key: 'outside',
          title: localize('Outside', 'Außen'),
          fields: [
            {
              key: 'outsideChecklist',
              label: localize('Grounds and building', 'Grundstück und Gebäude'),
              type: 'checklist',
              required: true,
              options: [
                localize('Green areas', 'Grünflächen'),
                localize('Paths', 'Wege'),
                localize('Fences', 'Zäune'),
                localize('Parking', 'Stellplätze'),
                localize('Drain covers', 'Abdeckungen'),
                localize('Bin store', 'Müllplatz'),
                localize('Facade', 'Fassade'),
                localize('Balconies', 'Balkone'),
                localize('Roof and gutters', 'Dach und Rinnen'),
                localize('Lighting', 'Beleuchtung'),
              ],
            },
          ],
        },
        {
          key: 'inside',
          title: localize('Inside', 'Innen'),
          fields: [
            {
              key: 'insideChecklist',
              label: localize('Entrance and stairwell', 'Eingang und Treppenhaus'),
              type: 'checklist',
              required: true,
              options: [
                localize('Entrance', 'Eingang'),
                localize('Intercom', 'Sprechanlage'),
                localize('Notices', 'Aushänge'),
                localize('Stairs and handrails', 'Treppen und Handläufe'),
                localize('Doors', 'Türen'),
                localize('Windows', 'Fenster'),
                localize('Lighting', 'Beleuchtung'),
                localize('Lift', 'Aufzug'),
              ],
            },
          ],
        },
        {
          key: 'sharedRooms',
          title: localize('Shared rooms', 'Gemeinschaftsräume'),
          fields: [
            {
              key: 'sharedRoomChecklist',
              label: localize('Rooms', 'Räume'),
              type: 'checklist',
              required: false,
              options: [
                localize('Laundry', 'Waschküche'),
                localize('Cellar', 'Keller'),
                localize('Attic', 'Dachboden'),
                localize('Bicycle store', 'Fahrradraum'),
                localize('Boiler room', 'Heizraum'),
              ],
            },
          ],
        },
        {
          key: 'fire',
          title: localize('Fire safety', 'Brandschutz'),
          fields: [
            {
              key: 'fireChecklist',
              label: localize('Escape and fire protection', 'Flucht- und Brandschutz'),
              type: 'checklist',
              required: true,
              options: [
                localize('Escape routes clear', 'Fluchtwege frei'),
                localize('Nothing combustible on stairs', 'Keine Brandlasten im Treppenhaus'),
                localize('Exits open', 'Ausgänge lassen sich öffnen'),
                localize('Fire doors close', 'Brandschutztüren schließen'),
              ],
            },
          ],
        },
        {
          key: 'services',
          title: localize('Services', 'Dienstleister'),
          fields: [
            {
              key: 'cleaningGrade',
              label: localize('Cleaning', 'Reinigung'),
              type: 'single_choice',
              required: false,
              options: [localize('Good', 'Gut'), localize('Adequate', 'Ausreichend'), poor],
            },
            {
              key: 'cleaningPhotos',
              label: localize('Photo of the poor cleaning', 'Foto der mangelhaften Reinigung'),
              type: 'photo',
              required: true,
              showIf: { key: 'cleaningGrade', equals: poor },
            },
            {
              key: 'gardeningGrade',
              label: localize('Gardening', 'Gartenpflege'),
              type: 'single_choice',
              required: false,
              options: [localize('Good', 'Gut'), localize('Adequate', 'Ausreichend'), poor],
            },
            {
              key: 'gardeningPhotos',
              label: localize('Photo of the poor gardening', 'Foto der mangelhaften Gartenpflege'),
              type: 'photo',
              required: true,
              showIf: { key: 'gardeningGrade', equals: poor },
            },
          ],
        },
        {
          key: 'result',
          title: localize('Result', 'Ergebnis'),
          fields: [
            {
              key: 'overallGrade',
              label: localize('Overall condition', 'Gesamtzustand'),
              type: 'single_choice',
              required: true,
              options: [localize('Good', 'Gut'), localize('Adequate', 'Ausreichend'), poor],
            },
            {
              key: 'defectList',
              label: localize('Other defects', 'Weitere Mängel'),
              type: 'defect_list',
              required: false,
            },
            {
              key: 'staffSignature',
              label: localize('Inspected by', 'Begangen von'),
              type: 'signature',
              required: false,
            },
          ],
        },
      ],
    },
  };
}
