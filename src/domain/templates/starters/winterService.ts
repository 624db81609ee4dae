import type { TemplateContent } from '../../entities/template';
import type { Localize } from './localize';

export function createWinterServiceTemplate(localize: Localize): TemplateContent {
  const snow = localize('Snow', 'Schnee');
  const salt = localize('Salt', 'Salz');
  const notPossible = localize('Not possible', 'Nicht möglich');
  return {
    kind: 'winter_service',
    title: localize('Winter service', 'Winterdienst'),
    isGpsRequired: false,
    schema: {
      sections: [
        {
          key: 'conditions',
          title: localize('Conditions', 'Witterung'),
          isSharedByRound: true,
          fields: [
            {
              key: 'weather',
              label: localize('Weather', 'Wetter'),
              type: 'single_choice',
              required: true,
              options: [
                snow,
                localize('Black ice', 'Glatteis'),
                localize('Freezing rain', 'Eisregen'),
                localize('Hoar frost', 'Reifglätte'),
                localize('Dry', 'Trocken'),
              ],
            },
            {
              key: 'temperature',
              label: localize('Temperature (°C)', 'Temperatur (°C)'),
              type: 'number',
              required: false,
              min: -40,
              max: 20,
            },
            {
              key: 'snowDepth',
              label: localize('Snow depth (cm)', 'Schneehöhe (cm)'),
              type: 'number',
              required: false,
              min: 0,
              showIf: { key: 'weather', equals: snow },
            },
            {
              key: 'material',
              label: localize('Material', 'Streumittel'),
              type: 'single_choice',
              required: false,
              options: [localize('Grit', 'Splitt'), localize('Sand', 'Sand'), salt],
            },
            {
              key: 'saltReason',
              label: localize('Why was salt needed?', 'Warum war Salz nötig?'),
              type: 'text',
              required: true,
              showIf: { key: 'material', equals: salt },
            },
          ],
        },
        {
          key: 'site',
          title: localize('On site', 'Vor Ort'),
          fields: [
            {
              key: 'action',
              label: localize('Action', 'Maßnahme'),
              type: 'single_choice',
              required: true,
              options: [
                localize('Cleared and gritted', 'Geräumt und gestreut'),
                localize('Cleared', 'Geräumt'),
                localize('Gritted', 'Gestreut'),
                localize('Checked only', 'Nur kontrolliert'),
                notPossible,
              ],
            },
            {
              key: 'obstacleReason',
              label: localize('Why was it not possible?', 'Warum war es nicht möglich?'),
              type: 'text',
              required: true,
              showIf: { key: 'action', equals: notPossible },
            },
            {
              key: 'areas',
              label: localize('Areas', 'Flächen'),
              type: 'multi_choice',
              required: false,
              options: [
                localize('Pavement', 'Gehweg'),
                localize('Entrance', 'Hauszugang'),
                localize('Steps', 'Treppen'),
                localize('Bin path', 'Weg zum Müllplatz'),
                localize('Parking', 'Stellplätze'),
                localize('Ramp', 'Rampe'),
              ],
            },
            { key: 'sitePhoto', label: localize('Photo', 'Foto'), type: 'photo', required: false },
          ],
        },
      ],
    },
  };
}
