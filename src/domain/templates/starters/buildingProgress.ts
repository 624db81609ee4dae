import type { TemplateContent } from '../../entities/template';
import type { Localize } from './localize';

export function createBuildingProgressTemplate(localize: Localize): TemplateContent {
  return {
    kind: 'acceptance',
    title: localize('Building progress', 'Baufortschritt'),
    isGpsRequired: false,
    schema: {
      sections: [
        {
          key: 'day',
          title: localize('Day', 'Tag'),
          fields: [
            { key: 'reportDate', label: localize('Date', 'Datum'), type: 'date', required: true },
            {
              key: 'weather',
              label: localize('Weather', 'Wetter'),
              type: 'single_choice',
              required: false,
              options: [
                localize('Sunny', 'Sonnig'),
                localize('Cloudy', 'Bewölkt'),
                localize('Rain', 'Regen'),
                localize('Snow', 'Schnee'),
                localize('Storm', 'Sturm'),
              ],
            },
            {
              key: 'temperature',
              label: localize('Temperature (°C)', 'Temperatur (°C)'),
              type: 'number',
              required: false,
              min: -40,
              max: 50,
            },
          ],
        },
        {
          key: 'trades',
          title: localize('Trades', 'Gewerke'),
          isRepeatable: true,
          instanceNames: [
            localize('Scaffolding', 'Gerüstbau'),
            localize('Roofing', 'Dachdecker'),
            localize('Painting', 'Maler'),
            localize('Flooring', 'Bodenleger'),
            localize('Tiling', 'Fliesenleger'),
            localize('Plumbing', 'Sanitär'),
            localize('Heating', 'Heizung'),
            localize('Electrical', 'Elektro'),
            localize('Joinery', 'Tischler'),
          ],
          fields: [
            {
              key: 'headCount',
              label: localize('People on site', 'Arbeitskräfte'),
              type: 'number',
              required: false,
              min: 0,
            },
            { key: 'hours', label: localize('Hours', 'Stunden'), type: 'number', required: false, min: 0 },
            {
              key: 'workDone',
              label: localize('Work done', 'Ausgeführte Arbeiten'),
              type: 'text',
              required: false,
            },
            {
              key: 'percentComplete',
              label: localize('Complete (%)', 'Fertigstellung (%)'),
              type: 'number',
              required: false,
              min: 0,
              max: 100,
            },
          ],
        },
        {
          key: 'events',
          title: localize('Events', 'Vorkommnisse'),
          fields: [
            {
              key: 'deliveries',
              label: localize('Deliveries', 'Lieferungen'),
              type: 'text',
              required: false,
            },
            {
              key: 'hasObstruction',
              label: localize('Was work obstructed?', 'Gab es eine Behinderung?'),
              type: 'yes_no',
              required: false,
            },
            {
              key: 'obstructionCause',
              label: localize('Cause', 'Ursache'),
              type: 'text',
              required: true,
              showIf: { key: 'hasObstruction', equals: true },
            },
            {
              key: 'obstructionHours',
              label: localize('Duration (hours)', 'Dauer (Stunden)'),
              type: 'number',
              required: true,
              min: 0,
              showIf: { key: 'hasObstruction', equals: true },
            },
            { key: 'decisions', label: localize('Decisions', 'Festlegungen'), type: 'text', required: false },
          ],
        },
        {
          key: 'evidence',
          title: localize('Record', 'Nachweis'),
          fields: [
            { key: 'sitePhotos', label: localize('Photos', 'Fotos'), type: 'photo', required: false },
            {
              key: 'staffSignature',
              label: localize('Recorded by', 'Aufgenommen von'),
              type: 'signature',
              required: false,
            },
          ],
        },
      ],
    },
  };
}
