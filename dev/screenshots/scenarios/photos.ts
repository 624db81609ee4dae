import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { TemplateContent } from '@/domain/entities/template';
import { MAX_PHOTO_COUNT } from '@/domain/limits';

import { ROOT_DIRECTORY } from '../../backend/paths';
import { STAIRWELL_INSPECTION } from '../../seed/inspectionTemplate';
import { seedOrganization, seedRows, type SeededOrganization } from '../../seed/seedOrganization';
import { seedAttachment } from '../../seed/seedProcess';
import { takePhoto } from '../captureSteps';
import type { ScenarioContext } from '../scenarioContext';
import { seedSiteProcess } from '../seedSiteProcess';

const FIELD_LABEL = 'Living room';
const DAMAGE_REPORT: TemplateContent = {
  ...STAIRWELL_INSPECTION,
  title: 'Water damage',
  schema: {
    sections: [
      {
        key: 'evidence',
        title: 'Evidence',
        fields: [{ key: 'photo', label: FIELD_LABEL, type: 'photo', required: true }],
      },
    ],
  },
};

async function captureCamera({ t, press, capture }: ScenarioContext): Promise<void> {
  await capture('field-empty', t('capture.photos.add'));
  await press(t('capture.photos.addTo', { label: FIELD_LABEL }));
  await capture('camera', t('capture.camera.emptyHint'));
  await press(t('capture.camera.torchOn'));
  await press(t('capture.camera.shutter'));
  await press(t('capture.camera.shutter'));
  await press(t('capture.camera.library'));
  await capture('camera-shots', t('capture.photos.count', { photoCount: 3, maxCount: MAX_PHOTO_COUNT }));
  await press(t('common.done'));
}

async function captureEditor({ page, t, press, capture }: ScenarioContext): Promise<void> {
  await press(t('capture.photos.name', { number: 1, label: FIELD_LABEL }));
  await press(t('capture.photos.edit'));
  await page.getByLabel(t('capture.editor.corners.bottomRight')).hover();
  await page.mouse.down();
  await page.mouse.move(240, 360, { steps: 4 });
  await page.mouse.up();
  await page.getByLabel(t('capture.editor.caption')).fill('Damp patch and crack');
  await capture('editor');
  await press(t('common.save'));
  await press(t('capture.photos.name', { number: 3, label: FIELD_LABEL }));
  await press(t('capture.photos.edit'));
  await press(t('capture.editor.rotate'));
  await capture('editor-rotated');
  await press(t('common.save'));
}

async function captureViewer({ page, t, press, capture }: ScenarioContext): Promise<void> {
  await press(t('capture.photos.name', { number: 3, label: FIELD_LABEL }));
  await capture('viewer-rotated');
  await page.mouse.dblclick(160, 300);
  await capture('viewer-zoomed');
  await press(t('capture.viewer.previous'));
  await press(t('capture.viewer.previous'));
  await capture('viewer');
  await press(t('capture.photos.remove'));
  await capture('delete-dialog');
  await press(t('common.cancel'));
  await press(t('common.close'));
  await capture('field-pending');
}

async function captureFailedUpload(context: ScenarioContext): Promise<void> {
  const { page, t, capture } = context;
  await page.getByLabel(t('capture.upload.uploaded'), { exact: true }).nth(2).waitFor();
  await page.route('**', (route) => (route.request().method() === 'PUT' ? route.abort() : route.fallback()));
  await takePhoto(context, FIELD_LABEL);
  await page.getByLabel(t('capture.upload.retry', { name: '' })).waitFor();
  await capture('field-failed');
  await page.unroute('**');
}

async function captureCameraErrors({ page, t, press, capture }: ScenarioContext): Promise<void> {
  for (const cameraState of ['unavailable', 'denied']) {
    await page.evaluate(`sessionStorage.camera = '${cameraState}'`);
    await press(t('capture.photos.addTo', { label: FIELD_LABEL }));
    await capture(`camera-${cameraState}`);
    await press(t('common.done'));
  }
  await capture('field-denied');
  await page.evaluate('delete sessionStorage.camera');
}

/** A form at the photo limit. */
async function captureFullForm(context: ScenarioContext, seeded: SeededOrganization): Promise<void> {
  const { page, t, openApp, setOffline, press, capture } = context;
  // Only the first attachment has a file, so the others stay unavailable.
  const fullProcess = await seedSiteProcess(seeded, DAMAGE_REPORT, { status: 'in_progress' });
  const bytes = await readFile(path.join(ROOT_DIRECTORY, 'test/fixtures/sample.jpg'));
  const photo = await seedAttachment(seeded, fullProcess, bytes, { fieldKey: 'photo' });
  const unavailablePhotos = Array.from({ length: MAX_PHOTO_COUNT - 1 }, (_, photoIndex) => ({
    ...photo,
    id: `photo${photoIndex}`,
    remoteKey: `${fullProcess.id}/photo${photoIndex}.jpg`,
  }));
  await seedRows(seeded, 'attachments', unavailablePhotos, fullProcess.id);
  await openApp(`/processes/${fullProcess.id}/form`);
  await page.getByText(t('capture.photos.add')).waitFor();
  await setOffline(true);
  await page
    .getByText(t('capture.photos.notOnDevice'))
    .nth(unavailablePhotos.length - 1)
    .waitFor();
  await capture('field-not-on-device');
  await press(t('capture.photos.name', { number: 2, label: FIELD_LABEL }));
  await capture('viewer-not-on-device');
  await press(t('common.close'));
  await press(t('capture.photos.addTo', { label: FIELD_LABEL }));
  await capture('camera-limit');
}

export default async function capturePhotos(context: ScenarioContext): Promise<void> {
  const { admin, signIn, openApp, setOffline } = context;
  const seeded = await seedOrganization(admin);
  const process = await seedSiteProcess(seeded, DAMAGE_REPORT);
  await signIn(seeded.users.worker);

  await openApp(`/processes/${process.id}/form`);
  await setOffline(true);
  await captureCamera(context);
  await captureEditor(context);
  await captureViewer(context);
  await setOffline(false);
  await captureFailedUpload(context);
  await captureCameraErrors(context);
  await captureFullForm(context, seeded);
}
