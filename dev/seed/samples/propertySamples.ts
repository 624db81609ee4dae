import { addDays, toLocalDate } from '@/domain/calendarDate';

import {
  createDefectItem,
  createStaffSignature,
  NOT_APPLICABLE,
  rateChecklist,
  type SampleAnswers,
  type SampleContext,
} from './sample';

export function createPropertyInspectionSample(context: SampleContext): SampleAnswers {
  const { localize, date, staffName } = context;
  return {
    values: {
      ...rateChecklist('outsideChecklist', 10, { 3: NOT_APPLICABLE }),
      ...rateChecklist('insideChecklist', 8, {
        3: createDefectItem(
          'urgent',
          localize('The handrail to the first floor is loose', 'Der Handlauf zum 1. OG ist locker'),
        ),
        7: NOT_APPLICABLE,
      }),
      ...rateChecklist('sharedRoomChecklist', 5),
      ...rateChecklist('fireChecklist', 4),
      cleaningGrade: localize('Good', 'Gut'),
      gardeningGrade: localize('Adequate', 'Ausreichend'),
      overallGrade: localize('Good', 'Gut'),
      'defectList.tile': {
        location: localize('Entrance hall', 'Hauseingang'),
        description: localize(
          'Cracked floor tile by the letterboxes',
          'Gesprungene Bodenfliese an den Briefkästen',
        ),
        severity: 'cosmetic',
        responsible: staffName,
        dueDate: addDays(date, 30),
        sortOrder: 0,
      },
    },
    photos: [
      {
        fieldKey: 'insideChecklist.3',
        imageName: 'stairwell.jpg',
        caption: localize('Lower end of the handrail', 'Unteres Ende des Handlaufs'),
      },
      { fieldKey: 'defectList.tile', imageName: 'cracked-tile.jpg', caption: null },
    ],
    signatures: [createStaffSignature(context)],
  };
}

export function createSafetyCheckSample(context: SampleContext): SampleAnswers {
  const { localize, date } = context;
  const fixTime = toLocalDate(date).getTime();
  return {
    values: {
      occasion: localize('Routine', 'Regelkontrolle'),
      position: {
        status: 'available',
        lat: 52.56712,
        lng: 13.40558,
        accuracyM: 6,
        fixTime,
        isApproximate: false,
      },
      ...rateChecklist('groundsChecklist', 5, {
        0: createDefectItem(
          'danger',
          localize('A root has lifted two slabs by 4 cm', 'Eine Wurzel hat zwei Platten um 4 cm angehoben'),
        ),
      }),
      ...rateChecklist('shellChecklist', 6, { 2: NOT_APPLICABLE }),
      ...rateChecklist('insideChecklist', 6),
      presentFacilities: [localize('Trees', 'Bäume'), localize('Playground', 'Spielplatz')],
      ...rateChecklist('treeChecklist', 2),
      ...rateChecklist('playgroundChecklist', 5),
      hasAcuteDanger: true,
      dangerLocation: localize('Path from the courtyard to the bin store', 'Weg vom Hof zum Müllplatz'),
      isAreaClosedOff: true,
      notifiedPerson: localize('Miriam Schuster, by phone', 'Miriam Schuster, telefonisch'),
      uncheckedAreas: localize(
        'Attic of the rear building (no key)',
        'Dachboden im Hinterhaus (kein Schlüssel)',
      ),
    },
    photos: [
      {
        fieldKey: 'groundsChecklist.0',
        imageName: 'raised-paving.jpg',
        caption: localize('Marked with a cone', 'Mit Leitkegel gesichert'),
      },
    ],
    signatures: [createStaffSignature(context)],
  };
}

export function createWinterServiceSample({ localize }: SampleContext): SampleAnswers {
  return {
    values: {
      weather: localize('Snow', 'Schnee'),
      temperature: -4.5,
      snowDepth: 6,
      material: localize('Grit', 'Splitt'),
      action: localize('Cleared and gritted', 'Geräumt und gestreut'),
      areas: [localize('Pavement', 'Gehweg'), localize('Entrance', 'Hauszugang')],
    },
    photos: [{ fieldKey: 'sitePhoto', imageName: 'cleared-path.jpg', caption: null }],
    signatures: [],
  };
}
