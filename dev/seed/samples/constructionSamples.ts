import dayjs from 'dayjs';

import { addDays, toCalendarDate } from '@/domain/calendarDate';

import {
  createContactSignature,
  createInstances,
  createStaffSignature,
  type SampleAnswers,
  type SampleContext,
} from './sample';

export function createBuildingAcceptanceSample(context: SampleContext): SampleAnswers {
  const { localize, date } = context;
  const contractor = 'Brandt Haustechnik GmbH';
  return {
    values: {
      trade: localize('Plumbing and tiling', 'Sanitär und Fliesen'),
      contractor,
      orderNumber: 'A-20418',
      scope: localize('Partial acceptance', 'Teilabnahme'),
      acceptedPart: localize('Bathrooms of the front building', 'Bäder im Vorderhaus'),
      'defectList.tile': {
        location: localize('Flat 2, bathroom', 'WE 2, Bad'),
        description: localize(
          'Cracked floor tile beside the bath',
          'Gesprungene Bodenfliese neben der Wanne',
        ),
        severity: 'routine',
        responsible: contractor,
        dueDate: addDays(date, 14),
        sortOrder: 0,
      },
      unfinishedWork: localize(
        'Label the stop valves in the cellar.',
        'Absperrventile im Keller beschriften.',
      ),
      documents: [
        localize('Test certificates', 'Prüfprotokolle'),
        localize('Operating manuals', 'Bedienungsanleitungen'),
      ],
      result: localize('Accepted with defects', 'Mit Mängeln abgenommen'),
      hasReservedDefectRights: true,
      hasReservedPenalty: false,
      warrantyStart: date,
      warrantyEnd: toCalendarDate(dayjs(date).add(5, 'year').toDate()),
    },
    photos: [{ fieldKey: 'defectList.tile', imageName: 'cracked-tile.jpg', caption: null }],
    signatures: [
      createStaffSignature(context, 'clientSignature'),
      createContactSignature(context, 'contractorSignature', localize('Contractor', 'Fachbetrieb')),
    ],
  };
}

export function createBuildingProgressSample(context: SampleContext): SampleAnswers {
  const { localize, date } = context;
  return {
    values: {
      reportDate: date,
      weather: localize('Cloudy', 'Bewölkt'),
      temperature: 6,
      ...createInstances('trades', [
        {
          id: 'roofing',
          name: localize('Roofing', 'Dachdecker'),
          values: {
            headCount: 3,
            hours: 22.5,
            workDone: localize('New gutters on the street side', 'Neue Dachrinnen auf der Straßenseite'),
            percentComplete: 80,
          },
        },
        {
          id: 'painting',
          name: localize('Painting', 'Maler'),
          values: {
            headCount: 2,
            hours: 12,
            workDone: localize('Primed the two upper floors', 'Die beiden oberen Geschosse grundiert'),
            percentComplete: 35,
          },
        },
      ]),
      deliveries: localize('12 buckets of facade paint', '12 Eimer Fassadenfarbe'),
      hasObstruction: true,
      obstructionCause: localize(
        'A parked car blocked the hoist.',
        'Ein geparktes Auto blockierte den Bauaufzug.',
      ),
      obstructionHours: 1.5,
      decisions: localize(
        'The scaffolding stays one week longer.',
        'Das Gerüst bleibt eine Woche länger stehen.',
      ),
    },
    photos: [
      {
        fieldKey: 'sitePhotos',
        imageName: 'scaffolding.jpg',
        caption: localize('Street side', 'Straßenseite'),
      },
    ],
    signatures: [createStaffSignature(context)],
  };
}
