import type { Contact } from '@/domain/entities/contact';
import type { Property, Unit } from '@/domain/entities/property';

// The names are invented. The German regulator reserves the numbers 030 23125 xxx for fiction.

type PropertyRow = [
  name: string,
  street: string,
  postcode: string,
  lat: number,
  lng: number,
  unitCount: number,
];

const PROPERTIES = {
  muehlen: ['Mühlenhof', 'Mühlenstraße 4', '13187', 52.5671, 13.4056, 10],
  flora: ['Florahöfe', 'Florastraße 27', '13187', 52.5664, 13.4021, 8],
  wollank: ['Haus am Bürgerpark', 'Wollankstraße 112', '13187', 52.5668, 13.3962, 6],
  kavalier: ['Kavaliergärten', 'Kavalierstraße 15', '13187', 52.5752, 13.4139, 8],
  binz: ['Binzblock', 'Binzstraße 48', '13189', 52.5636, 13.4208, 12],
  schoenhauser: ['Schönhauser Eck', 'Schönhauser Allee 91', '10439', 52.5531, 13.4146, 8],
  gleim: ['Gleimhaus', 'Gleimstraße 36', '10437', 52.5472, 13.4058, 6],
  daenen: ['Nordisches Viertel', 'Dänenstraße 9', '10439', 52.5499, 13.4103, 6],
  pistorius: ['Pistoriushof', 'Pistoriusstraße 103a', '13086', 52.5547, 13.4431, 8],
  bizet: ['Komponistenhof', 'Bizetstraße 62', '13088', 52.5478, 13.4571, 6],
  soldiner: ['Pankeufer', 'Soldiner Straße 21', '13359', 52.5592, 13.3874, 8],
  tegeler: ['Sprengelhaus Nord', 'Tegeler Straße 40', '13353', 52.5421, 13.3567, 4],
} satisfies Record<string, PropertyRow>;
export type DemoPropertyId = keyof typeof PROPERTIES;

const PARTNERS = {
  plumber: {
    name: 'Uwe Brandt, Brandt Haustechnik',
    kind: 'contractor',
    propertyId: 'gleim',
    email: 'brandt@haustechnik.example',
  },
  painter: {
    name: 'Ewa Kowalski, Malerei Kowalski',
    kind: 'contractor',
    propertyId: 'pistorius',
    email: 'buero@kowalski.example',
  },
  electrician: {
    name: 'Elektro Yildiz',
    kind: 'contractor',
    propertyId: null,
    email: 'service@yildiz.example',
  },
  owner: { name: 'Dr. Helga Reuter', kind: 'owner', propertyId: 'muehlen', email: 'h.reuter@post.example' },
  authority: {
    name: 'Bauaufsicht Pankow',
    kind: 'authority',
    propertyId: null,
    email: 'bauaufsicht@bezirk.example',
  },
  council: {
    name: 'Mieterbeirat Binzblock',
    kind: 'other',
    propertyId: 'binz',
    email: 'beirat@binzblock.example',
  },
} satisfies Record<string, Pick<Contact, 'name' | 'kind' | 'email'> & { propertyId: DemoPropertyId | null }>;
export type DemoPartnerId = keyof typeof PARTNERS;

// The two lengths are coprime, so no pair of names repeats.
const FIRST_NAMES = 'Paul Samira Greta Mehmet Ingrid Luca Hannah Viktor Amara Felix Nora'.split(' ');
const LAST_NAMES =
  'Neumann Haddad Lindqvist Kaya Vogel Romano Seidel Petrenko Okafor Lehmann Tran Albrecht Nowak'.split(' ');
const UNIT_AREAS_M2 = [48.2, 71.8, 64.5, 56, 83.4];

export function getUnitId(propertyId: string, unitNumber: number): string {
  return `${propertyId}-${unitNumber}`;
}

const VACANT_UNIT_IDS = [
  getUnitId('flora', 5),
  getUnitId('binz', 7),
  getUnitId('daenen', 2),
  getUnitId('bizet', 4),
];

export interface Portfolio {
  properties: Property[];
  units: Unit[];
  contacts: Contact[];
}

export function createPortfolio(orgId: string): Portfolio {
  const rowFields = { updatedAt: Date.now(), deleted: false };
  const properties = Object.entries(PROPERTIES).map(([id, [name, street, postcode, lat, lng]]): Property => ({
    ...rowFields,
    id,
    orgId,
    externalId: null,
    name,
    street,
    postcode,
    city: 'Berlin',
    lat,
    lng,
  }));
  const units = Object.entries(PROPERTIES).flatMap(([propertyId, [, , , , , unitCount]]) =>
    Array.from({ length: unitCount }, (_, index): Unit => {
      const id = getUnitId(propertyId, index + 1);
      return {
        ...rowFields,
        id,
        propertyId,
        externalId: null,
        label: `Flat ${index + 1}`,
        floor: Math.floor(index / 2),
        areaM2: UNIT_AREAS_M2[index % UNIT_AREAS_M2.length] ?? null,
        occupied: !VACANT_UNIT_IDS.includes(id),
      };
    }),
  );
  const tenants = units
    .filter(({ occupied }) => occupied)
    .map(({ id: unitId, propertyId }, index) => {
      const nameParts = [FIRST_NAMES[index % FIRST_NAMES.length], LAST_NAMES[index % LAST_NAMES.length]];
      const email = `${nameParts.join('.').toLowerCase()}@post.example`;
      return {
        id: `tenant-${unitId}`,
        propertyId,
        unitId,
        name: nameParts.join(' '),
        kind: 'tenant' as const,
        email,
      };
    });
  const partners = Object.entries(PARTNERS).map(([id, partner]) => ({ ...partner, id, unitId: null }));
  const contacts = [...tenants, ...partners].map((contact, index): Contact => ({
    ...rowFields,
    ...contact,
    orgId,
    phone: `+49 30 23125 ${100 + index}`,
  }));
  return { properties, units, contacts };
}
