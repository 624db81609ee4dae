import { computeContentHash } from '@/domain/forms/contentHash';
import { createI18n } from '@/i18n/createI18n';
import { FORMATTERS } from '@/i18n/formatters';

import { createField, createSchema, createTestPhoto } from '../../../../test/support/domainFactories';
import { createTestSignature, getBodyText, renderTestReport } from '../../../../test/support/reportFactories';

const renderText = (...parameters) => getBodyText(renderTestReport(...parameters));

const SIGNATURE_SCHEMA = createSchema(createField('signature', 'signature'));
const GPS_FIX = {
  status: 'available',
  lat: 52.5,
  lng: 13.4,
  accuracyM: 8,
  fixTime: Date.parse('2027-02-01T09:19:58Z'),
  isApproximate: false,
};
const SUBMIT_EVENT = {
  id: 'submit',
  type: 'submit',
  actorId: 'worker',
  gps: GPS_FIX,
  deviceTime: Date.parse('2027-02-01T09:20:00Z'),
  serverTime: Date.parse('2027-04-01T11:00:05Z'),
};

test('the report runs from organization, title, number, address and people to the timestamps', () => {
  const schema = createSchema(createField('signature', 'signature'), createField('defects', 'defect_list'));

  const text = renderText(schema, { contacts: [{ name: 'Greta Lindqvist', kind: 'tenant' }] });

  expect(text).toMatch(
    /^ Lindenhof Housing.*Stairwell inspection Report no\. \w{4}-\w{4}.*Mühlenstraße 4 13187 Berlin.*Flat 3.*Jonas Weber Tenant Greta Lindqvist Defect summary.*General.*Signatures.*Location \(GPS\).*Timestamps/,
  );
});

test('the kind and the status have the hues of the app', () => {
  const html = renderTestReport(SIGNATURE_SCHEMA, { status: 'submitted', caveat: 'unapproved' });

  expect(html).toContain('class="tile hue-indigo"');
  expect(html).toContain('class="tag hue-purple"');
});

test('no user text becomes markup', () => {
  const text = '"></style><script>x</script>';
  const fields = ['text', 'photo', 'checklist', 'defect_list', 'meter_reading', 'signature'].map((type) =>
    createField(type, type, { label: text, options: [text] }),
  );
  const schema = { sections: [{ key: 'rooms', title: text, description: text, isRepeatable: true, fields }] };

  const html = renderTestReport(
    schema,
    {
      organizationName: text,
      template: { kind: 'time', title: text, version: 1, schema },
      property: { name: text, street: text, postcode: text, city: text },
      unit: { label: text },
      contacts: [{ name: text, kind: 'tenant' }],
      userNamesById: { worker: text },
      events: [SUBMIT_EVENT],
      timeEntries: [{ userId: 'worker', start: 0, end: 60_000, breakMin: 0, note: text }],
      attachments: [createTestPhoto('rooms.a.photo', { caption: text })],
      values: {
        'rooms.a': { name: text, sortOrder: 0 },
        'rooms.a.text': text,
        'rooms.a.checklist.0': { rating: 'defect', note: text, severity: 'urgent' },
        'rooms.a.defect_list.a': {
          location: text,
          description: text,
          responsible: text,
          severity: 'urgent',
          dueDate: null,
          sortOrder: 0,
        },
        'rooms.a.meter_reading': {
          meterType: 'gas',
          serialNumber: text,
          reading: 1,
          previousReading: 2,
          comment: text,
        },
        'rooms.a.signature': createTestSignature({ signerName: text, signerRole: text, contentHash: text }),
      },
    },
    { exporterName: text },
  );

  expect(html).not.toContain('<script');
  expect(html.match(/<\/style>/g)).toHaveLength(1);
  expect(getBodyText(html)).toContain(text);
});

test.each([
  ['unapproved', 'Not yet approved'],
  ['cancelled', 'This process was cancelled.'],
  ['local_copy', 'Local copy'],
  ['outdated', 'Not the final version'],
])('a report with the caveat %s says "%s"', (caveat, expectedText) => {
  expect(renderText(SIGNATURE_SCHEMA, { caveat })).toContain(expectedText);
});

test('a signature has its name, role, time and content hash', () => {
  const contentHash = computeContentHash(SIGNATURE_SCHEMA, {}, []);

  const text = renderText(SIGNATURE_SCHEMA, { values: { signature: createTestSignature({ contentHash }) } });

  expect(text).toContain(
    `Greta Lindqvist · Tenant 1 Feb 2027, 10:15:30 UTC+01:00 Hash of the signed content (SHA-256) ${contentHash} Location`,
  );
});

test('a signature of other answers is marked', () => {
  expect(renderText(SIGNATURE_SCHEMA, { values: { signature: createTestSignature() } })).toContain(
    'The answers in this report differ from those that were signed.',
  );
});

test('a refused signature has its note', () => {
  const signature = { ...createTestSignature(), outcome: 'refused', note: 'Disputes the damage' };

  expect(renderText(SIGNATURE_SCHEMA, { values: { signature } })).toMatch(
    /Refused to sign Greta Lindqvist.*Disputes the damage/,
  );
});

test('the declaration is printed once, above its signatures', () => {
  const schema = { sections: [{ ...SIGNATURE_SCHEMA.sections[0], description: 'We agree.' }] };

  expect(renderText(schema).match(/\w+ We agree\. \w+/g)).toEqual(['Signatures We agree. signature']);
});

test('each submission has its own location', () => {
  const resubmission = { ...SUBMIT_EVENT, gps: { status: 'unavailable', reason: 'permission_denied' } };

  expect(renderText(SIGNATURE_SCHEMA, { events: [SUBMIT_EVENT, resubmission] })).toContain(
    'At submission 1 52.50000, 13.40000 (±8 m) Measured 1 Feb 2027, 10:19:58 UTC+01:00 At submission 2 not available',
  );
});

test('device and server time each have the UTC offset of their own date', () => {
  const text = renderText(SIGNATURE_SCHEMA, { events: [SUBMIT_EVENT] });

  expect(text).toContain(
    'Submitted Jonas Weber 1 Feb 2027, 10:20:00 UTC+01:00 1 Apr 2027, 13:00:05 UTC+02:00',
  );
  expect(text).toContain('time zone Europe/Berlin');
});

test('an unsent event has no server time', () => {
  expect(renderText(SIGNATURE_SCHEMA, { events: [{ ...SUBMIT_EVENT, serverTime: null }] })).toContain(
    '10:20:00 UTC+01:00 Not yet received',
  );
});

test('after a reassignment, the report names the user who submitted', () => {
  expect(renderText(SIGNATURE_SCHEMA, { events: [SUBMIT_EVENT], assigneeId: 'manager' })).toContain(
    'Carried out by Jonas Weber',
  );
});

test('a German report has German words, dates and decimals', () => {
  const german = { t: createI18n('de').t, formatters: FORMATTERS.de };
  const source = { caveat: 'unapproved', values: { area: 64.5 }, events: [SUBMIT_EVENT] };

  expect(renderText(createSchema(createField('area', 'number')), source, german)).toMatch(
    /Noch nicht freigegeben.*area 64,5.*01\.02\.2027, 10:20:00/,
  );
});

test('a work slip lists its time entries in order and totals the finished ones', () => {
  const createEntry = (start, end, fields) => ({
    userId: 'worker',
    start: Date.parse(start),
    end: end && Date.parse(end),
    breakMin: 0,
    note: null,
    ...fields,
  });
  const timeEntries = [
    createEntry('2027-02-03T08:00+01:00', null),
    createEntry('2027-02-01T22:00+01:00', '2027-02-02T01:15+01:00', { userId: 'manager' }),
    createEntry('2027-02-01T08:00+01:00', '2027-02-01T12:00+01:00', { breakMin: 30, note: 'Boiler' }),
  ];
  const template = { kind: 'time', title: 'Work slip', version: 1, schema: SIGNATURE_SCHEMA };

  expect(renderText(SIGNATURE_SCHEMA, { template, timeEntries })).toContain(
    [
      '1 Feb 2027 Jonas Weber Boiler 08:00–12:00 0:30 h 3:30 h',
      '1 Feb 2027 Miriam Schuster 22:00–01:15 ends 2 Feb 2027 0:00 h 3:15 h',
      '3 Feb 2027 Jonas Weber 08:00 Timer running 0:00 h –',
      'Total 6:45 h',
    ].join(' '),
  );
});
