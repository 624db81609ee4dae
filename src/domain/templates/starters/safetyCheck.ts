import type { TemplateContent } from '../../entities/template';
import type { Localize } from './localize';

export function createSafetyCheckTemplate(localize: Localize): TemplateContent {
  const trees = localize('Trees', 'Bäume');
  const playground = localize('Playground', 'Spielplatz');
  const lift = localize('Lift', 'Aufzug');
  const poweredGate = localize('Powered gate', 'Kraftbetätigtes Tor');
  return {
    kind: 'safety',
    title: localize('Safety check', 'Verkehrssicherung'),
    isGpsRequired: false,
    schema: {
      sections: [
        {
          key: 'visit',
          title: localize('Occasion', 'Anlass'),
          fields: [
            {
              key: 'occasion',
              label: localize('Reason for the check', 'Grund der Kontrolle'),
              type: 'single_choice',
              required: true,
              options: [
                localize('Routine', 'Regelkontrolle'),
                localize('Severe weather', 'Unwetter'),
                localize('Complaint', 'Beschwerde'),
              ],
            },
            { key: 'position', label: localize('Location', 'Standort'), type: 'gps_stamp', required: false },
          ],
        },
        {
          key: 'grounds',
          title: localize('Grounds', 'Außenanlagen'),
          fields: [
            {
              key: 'groundsChecklist',
              label: localize('Paths and access', 'Wege und Zufahrten'),
              type: 'checklist',
              required: true,
              options: [
                localize('Paths', 'Wege'),
                localize('Lighting', 'Beleuchtung'),
                localize('Fences', 'Zäune'),
                localize('Gratings', 'Gitterroste'),
                localize('Fire-brigade access', 'Feuerwehrzufahrt'),
              ],
            },
          ],
        },
        {
          key: 'shell',
          title: localize('Building shell', 'Gebäudehülle'),
          fields: [
            {
              key: 'shellChecklist',
              label: localize('Roof and facade', 'Dach und Fassade'),
              type: 'checklist',
              required: true,
              options: [
                localize('Roof tiles', 'Dachziegel'),
                localize('Gutters', 'Dachrinnen'),
                localize('Aerials', 'Antennen'),
                localize('Snow guards', 'Schneefang'),
                localize('Facade', 'Fassade'),
                localize('Balconies', 'Balkone'),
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
              label: localize('Stairwell and corridors', 'Treppenhaus und Flure'),
              type: 'checklist',
              required: true,
              options: [
                localize('Stairs', 'Treppen'),
                localize('Railings', 'Geländer'),
                localize('Lighting', 'Beleuchtung'),
                localize('Escape routes', 'Fluchtwege'),
                localize('Fire doors', 'Brandschutztüren'),
                localize('Extinguisher date', 'Prüfdatum Feuerlöscher'),
              ],
            },
          ],
        },
        {
          key: 'facilities',
          title: localize('If present', 'Falls vorhanden'),
          fields: [
            {
              key: 'presentFacilities',
              label: localize('What does the property have?', 'Was gibt es im Objekt?'),
              type: 'multi_choice',
              required: false,
              options: [trees, playground, lift, poweredGate],
            },
            {
              key: 'treeChecklist',
              label: localize('Trees', 'Bäume'),
              type: 'checklist',
              required: true,
              options: [localize('Stability', 'Standsicherheit'), localize('Dead branches', 'Totholz')],
              showIf: { key: 'presentFacilities', equals: trees },
            },
            {
              key: 'playgroundChecklist',
              label: localize('Playground', 'Spielplatz'),
              type: 'checklist',
              required: true,
              options: [
                localize('Broken glass', 'Scherben'),
                localize('Surfacing', 'Fallschutz'),
                localize('Sharp edges', 'Scharfe Kanten'),
                localize('Missing parts', 'Fehlende Teile'),
                localize('Stability', 'Standsicherheit'),
              ],
              showIf: { key: 'presentFacilities', equals: playground },
            },
            {
              key: 'liftChecklist',
              label: localize('Lift', 'Aufzug'),
              type: 'checklist',
              required: true,
              options: [
                localize('Emergency call', 'Notruf'),
                localize('Doors', 'Türen'),
                localize('Stops level', 'Hält bündig'),
              ],
              showIf: { key: 'presentFacilities', equals: lift },
            },
            {
              key: 'gateChecklist',
              label: localize('Powered gate', 'Kraftbetätigtes Tor'),
              type: 'checklist',
              required: true,
              options: [
                localize('Stops at obstacles', 'Stoppt bei Hindernis'),
                localize('Emergency release', 'Notentriegelung'),
              ],
              showIf: { key: 'presentFacilities', equals: poweredGate },
            },
          ],
        },
        {
          key: 'danger',
          title: localize('Acute danger', 'Akute Gefahr'),
          fields: [
            {
              key: 'hasAcuteDanger',
              label: localize('Is anyone in acute danger?', 'Besteht akute Gefahr?'),
              type: 'yes_no',
              required: true,
            },
            {
              key: 'dangerLocation',
              label: localize('Where?', 'Wo?'),
              type: 'text',
              required: true,
              showIf: { key: 'hasAcuteDanger', equals: true },
            },
            {
              key: 'isAreaClosedOff',
              label: localize('Area closed off?', 'Bereich abgesperrt?'),
              type: 'yes_no',
              required: true,
              showIf: { key: 'hasAcuteDanger', equals: true },
            },
            {
              key: 'notifiedPerson',
              label: localize('Who was told?', 'Wer wurde informiert?'),
              type: 'text',
              required: true,
              showIf: { key: 'hasAcuteDanger', equals: true },
            },
          ],
        },
        {
          key: 'result',
          title: localize('Result', 'Ergebnis'),
          fields: [
            {
              key: 'uncheckedAreas',
              label: localize('Areas not reached', 'Nicht zugängliche Bereiche'),
              type: 'text',
              required: false,
            },
            {
              key: 'defectList',
              label: localize('Other defects', 'Weitere Mängel'),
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
