import { STAIRWELL_INSPECTION } from '../../dev/seed/inspectionTemplate';
import { seedOrganization } from '../../dev/seed/seedOrganization';
import { seedTemplate } from '../../dev/seed/seedRecords';
import { setClaims } from '../../functions/src/session/setClaims';
import { admin } from '../support/admin';
import { createCommandClient } from '../support/commandClient';
import { createField } from '../support/domainFactories';
import { createTemplateContent, fetchServerRows } from '../support/seedInspection';

function createInput(knownVersion, changes = {}) {
  return { templateId: 'stairwell', knownVersion, content: { ...STAIRWELL_INSPECTION, ...changes } };
}

async function seedFirstVersion() {
  const seeded = await seedOrganization(admin);
  await seedTemplate(seeded, STAIRWELL_INSPECTION, { templateId: 'stairwell' });
  return { seeded, commands: await createCommandClient(seeded.users.admin) };
}

async function connectAsSecondAdmin({ users, database }) {
  const user = { ...users.manager, role: 'admin' };
  await database.getCollection('users').doc(user.id).set(user);
  await setClaims(admin.auth, user);
  return createCommandClient(user);
}

test('the first publication creates version 1 and records the admin', async () => {
  const seeded = await seedOrganization(admin);

  await (await createCommandClient(seeded.users.admin)).execute('publishTemplate', createInput(0));

  expect(await fetchServerRows(seeded, 'templates')).toMatchObject([
    {
      ...STAIRWELL_INSPECTION,
      id: 'stairwell_v1',
      version: 1,
      published: true,
      publishedBy: seeded.users.admin.id,
    },
  ]);
});

test('a new version leaves the previous one unchanged', async () => {
  const { seeded, commands } = await seedFirstVersion();
  const [firstVersion] = await fetchServerRows(seeded, 'templates');

  await commands.execute('publishTemplate', createInput(1, { title: 'Stairs' }));

  expect(await fetchServerRows(seeded, 'templates')).toEqual([
    firstVersion,
    expect.objectContaining({ version: 2, title: 'Stairs' }),
  ]);
});

test('a device that has missed a version creates the one after it', async () => {
  const { commands } = await seedFirstVersion();

  expect(await commands.execute('publishTemplate', createInput(0))).toMatchObject({ version: 2 });
});

test('a repeated request returns the same version and creates no other', async () => {
  const { seeded, commands } = await seedFirstVersion();
  const firstResult = await commands.execute('publishTemplate', createInput(1), 'repeated');

  expect(await commands.execute('publishTemplate', createInput(1), 'repeated')).toEqual(firstResult);
  expect(await fetchServerRows(seeded, 'templates')).toHaveLength(2);
});

test('two admins who publish at once each get their own version', async () => {
  const { seeded, commands } = await seedFirstVersion();
  const secondCommands = await connectAsSecondAdmin(seeded);

  const results = await Promise.all([
    commands.execute('publishTemplate', createInput(1, { title: 'First admin' })),
    secondCommands.execute('publishTemplate', createInput(1, { title: 'Second admin' })),
  ]);

  const templates = await fetchServerRows(seeded, 'templates');
  expect(templates.map(({ version }) => version)).toEqual([1, 2, 3]);
  expect(results.map(({ version }) => templates[version - 1].title)).toEqual(['First admin', 'Second admin']);
});

test('a manager cannot publish', async () => {
  const { users } = await seedOrganization(admin);

  await expect(
    (await createCommandClient(users.manager)).execute('publishTemplate', createInput(0)),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

test('a refusal names each invalid field, and stores nothing', async () => {
  const { seeded, commands } = await seedFirstVersion();
  const content = createTemplateContent([
    createField('cause', 'single_choice'),
    createField('count', 'number', { min: 5, max: 1 }),
  ]);

  await expect(commands.execute('publishTemplate', createInput(1, content))).rejects.toMatchObject({
    code: 'invalid_input',
    message: expect.stringContaining(
      'key (cause) has error code (no_options); key (count) has error code (min_above_max)',
    ),
  });
  expect(await fetchServerRows(seeded, 'templates')).toHaveLength(1);
});

test('a knownVersion that does not exist is refused, so versions have no gaps', async () => {
  const { commands } = await seedFirstVersion();

  await expect(commands.execute('publishTemplate', createInput(7))).rejects.toMatchObject({
    code: 'not_found',
  });
});
