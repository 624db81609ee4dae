import { screen, waitFor } from '@testing-library/react-native';

import { seedAnswers, seedAttachment } from '../../dev/seed/seedProcess';
import { launchAppAs, press } from '../support/renderApp';
import { createTestSignature, getBodyText } from '../support/reportFactories';
import { createImageBytes } from '../support/sampleFiles';
import { seedInspection } from '../support/seedInspection';

test('check 12: Export PDF opens the share sheet with the answers, signature and timestamps', async () => {
  const seeded = await seedInspection({
    id: 'abc',
    status: 'approved',
    createdAt: Date.parse('2026-02-02T08:00+01:00'),
  });
  const signatureBytes = createImageBytes('png');
  const { id: attachmentId } = await seedAttachment(seeded, seeded.process, signatureBytes, {
    kind: 'signature',
    fieldKey: 'signature',
  });
  await seedAnswers(seeded, seeded.process, {
    hasDamage: false,
    brokenLampCount: 0,
    notes: 'Clean and dry',
    signature: createTestSignature({ attachmentId }),
  });
  const device = await launchAppAs(seeded.users.manager, '/processes/abc');

  await press('Export PDF');

  await waitFor(() => expect(device.documents.sharedFiles).toMatchObject([{ format: 'pdf' }]));
  const [{ uri }] = device.documents.sharedFiles;
  const content = (await device.files.readBytes(uri)).toString();
  expect(await screen.findByLabelText('PDF viewer')).toBeOnTheScreen();
  expect(decodeURI(uri)).toMatch(/\/Stairwell-inspection-Mühlenstraße-4-TRPZ-F1FA\.pdf$/);
  expect(getBodyText(content)).toContain('Any damage? No Broken lamps 0 Notes Clean and dry');
  expect(content).toContain(`data:image/png;base64,${signatureBytes.toString('base64')}`);
  expect(getBodyText(content)).toContain('Approved Miriam Schuster 2 Feb 2026, 10:21:00 UTC+01:00');
});
