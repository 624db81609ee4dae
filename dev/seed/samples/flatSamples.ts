import { addDays } from '@/domain/calendarDate';
import type { MeterType } from '@/domain/entities/meter';

import {
  createContactSignature,
  createDefectItem,
  createInstances,
  createStaffSignature,
  NOT_APPLICABLE,
  rateChecklist,
  type SampleAnswers,
  type SampleContext,
  type SampleValues,
} from './sample';

function createRooms({ localize }: SampleContext): SampleValues {
  const crackedTiles = createDefectItem(
    'routine',
    localize('Two cracked tiles in front of the oven', 'Zwei gesprungene Fliesen vor dem Herd'),
  );
  const drippingTap = createDefectItem(
    'urgent',
    localize('The basin tap drips', 'Die Waschtischarmatur tropft'),
  );
  const drillHoles = createDefectItem(
    'cosmetic',
    localize('Four open drill holes from a TV bracket', 'Vier offene Bohrlöcher einer TV-Halterung'),
  );
  return createInstances('rooms', [
    {
      id: 'hallway',
      name: localize('Hallway', 'Flur'),
      values: rateChecklist('roomCondition', 10, { 5: NOT_APPLICABLE, 6: NOT_APPLICABLE }),
    },
    {
      id: 'kitchen',
      name: localize('Kitchen', 'Küche'),
      values: {
        ...rateChecklist('roomCondition', 10, { 2: crackedTiles }),
        roomNote: localize('The fitted kitchen belongs to the flat.', 'Die Einbauküche gehört zur Wohnung.'),
      },
    },
    {
      id: 'bathroom',
      name: localize('Bathroom', 'Bad'),
      values: rateChecklist('roomCondition', 10, { 6: NOT_APPLICABLE, 9: drippingTap }),
    },
    {
      id: 'livingRoom',
      name: localize('Living room', 'Wohnzimmer'),
      values: rateChecklist('roomCondition', 10, { 0: drillHoles }),
    },
    { id: 'bedroom', name: localize('Bedroom', 'Schlafzimmer'), values: rateChecklist('roomCondition', 10) },
  ]);
}

function createMeters({ localize, serialSuffix }: SampleContext): SampleValues {
  const createReading = (meterType: MeterType, serialPrefix: string, reading: number): SampleValues => ({
    meterReading: {
      meterType,
      serialNumber: `${serialPrefix} ${serialSuffix}`,
      reading,
      previousReading: null,
      comment: '',
    },
  });
  return createInstances('meters', [
    {
      id: 'electricity',
      name: localize('Electricity', 'Strom'),
      values: createReading('electricity', '1EMH 0047', 18452.7),
    },
    {
      id: 'coldWater',
      name: localize('Cold water', 'Kaltwasser'),
      values: createReading('cold_water', '8ZRI 2210', 312.456),
    },
    {
      id: 'hotWater',
      name: localize('Hot water', 'Warmwasser'),
      values: createReading('hot_water', '9ZRI 2264', 128.903),
    },
  ]);
}

export function createHandoverSample(context: SampleContext): SampleAnswers {
  const { localize, date } = context;
  return {
    values: {
      occasion: localize('Move-out', 'Auszug'),
      handoverDate: date,
      forwardingAddress: 'Gartenweg 12, 14482 Potsdam',
      ...createRooms(context),
      isEmptied: true,
      isSwept: true,
      hasWorkingSmokeAlarms: true,
      hasMould: false,
      ...createMeters(context),
      ...createInstances('keys', [
        {
          id: 'frontDoor',
          name: localize('Front door', 'Haustür'),
          values: { keyCount: 3, missingKeyCount: 0 },
        },
        {
          id: 'flatDoor',
          name: localize('Flat door', 'Wohnungstür'),
          values: { keyCount: 3, missingKeyCount: 0 },
        },
        {
          id: 'letterbox',
          name: localize('Letterbox', 'Briefkasten'),
          values: { keyCount: 1, missingKeyCount: 1 },
        },
      ]),
      tenantWork: localize(
        'Fill the drill holes in the living room.',
        'Bohrlöcher im Wohnzimmer verschließen.',
      ),
      tenantWorkDeadline: addDays(date, 7),
      tenantObjections: localize(
        'One kitchen tile was already cracked at move-in.',
        'Eine Küchenfliese war schon beim Einzug gesprungen.',
      ),
    },
    photos: [
      {
        fieldKey: 'rooms.kitchen.roomCondition.2',
        imageName: 'cracked-tile.jpg',
        caption: localize('Crack of about 40 cm', 'Riss von etwa 40 cm'),
      },
      {
        fieldKey: 'rooms.kitchen.roomPhotos',
        imageName: 'kitchen.jpg',
        caption: localize('Fitted kitchen', 'Einbauküche'),
      },
      { fieldKey: 'rooms.bathroom.roomPhotos', imageName: 'bathroom.jpg', caption: null },
      {
        fieldKey: 'rooms.livingRoom.roomCondition.0',
        imageName: 'drill-holes.jpg',
        caption: localize('Wall opposite the door', 'Wand gegenüber der Tür'),
      },
      { fieldKey: 'rooms.livingRoom.roomPhotos', imageName: 'living-room.jpg', caption: null },
      { fieldKey: 'meters.electricity.meterPhoto', imageName: 'electricity-meter.jpg', caption: null },
      { fieldKey: 'meters.coldWater.meterPhoto', imageName: 'water-meter.jpg', caption: null },
    ],
    signatures: [
      createContactSignature(context, 'tenantSignature', localize('Tenant', 'Mietpartei')),
      createStaffSignature(context),
    ],
  };
}

export function createVacantFlatSample(context: SampleContext): SampleAnswers {
  const { localize, date } = context;
  return {
    values: {
      vacantSince: addDays(date, -9),
      targetLettingDate: addDays(date, 21),
      scope: 'Standard',
      ...rateChecklist('securingChecklist', 5, { 1: NOT_APPLICABLE }),
      asbestos: localize('None', 'Kein Verdacht'),
      hasLeadPipes: false,
      hasMould: false,
      ...createInstances('workItems', [
        {
          id: 'painting',
          name: localize('Whole flat', 'Ganze Wohnung'),
          values: {
            trade: localize('Painting', 'Maler'),
            work: localize(
              'Fill holes, paint walls and ceilings white',
              'Löcher spachteln, Wände und Decken weiß streichen',
            ),
            quantity: 185,
            quantityUnit: 'm²',
            estimate: 1757.5,
            contractor: 'Malerei Kowalski',
            isDone: true,
          },
        },
        {
          id: 'tiling',
          name: localize('Kitchen', 'Küche'),
          values: {
            trade: localize('Tiling', 'Fliesenleger'),
            work: localize('Replace the cracked floor tiles', 'Gesprungene Bodenfliesen ersetzen'),
            quantity: 2,
            quantityUnit: localize('Pieces', 'Stück'),
            estimate: 140,
            isDone: false,
          },
        },
      ]),
      ...rateChecklist('testChecklist', 4, { 1: NOT_APPLICABLE }),
      isReadyToLet: false,
      newLettingDate: addDays(date, 28),
    },
    photos: [
      {
        fieldKey: 'workItems.painting.workPhotos',
        imageName: 'living-room.jpg',
        caption: localize('After painting', 'Nach dem Anstrich'),
      },
      { fieldKey: 'workItems.tiling.workPhotos', imageName: 'cracked-tile.jpg', caption: null },
    ],
    signatures: [createStaffSignature(context)],
  };
}

export function createWorkSlipSample(context: SampleContext): SampleAnswers {
  const { localize, date } = context;
  return {
    values: {
      workDate: date,
      activity: localize('Repair', 'Reparatur'),
      workDone: localize(
        'Removed a broken key and replaced the lock cylinder of the flat door.',
        'Abgebrochenen Schlüssel entfernt und Schließzylinder der Wohnungstür getauscht.',
      ),
      ...createInstances('materials', [
        { id: 'cylinder', name: localize('Lock cylinder', 'Schließzylinder'), values: { quantity: 1 } },
        { id: 'spareKey', name: localize('Spare key', 'Ersatzschlüssel'), values: { quantity: 2 } },
      ]),
      distance: 6.5,
      isChargeable: true,
    },
    photos: [],
    signatures: [createContactSignature(context, 'customerSignature', localize('Tenant', 'Mietpartei'))],
  };
}
