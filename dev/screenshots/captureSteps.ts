import type { ScenarioContext } from './scenarioContext';

const STROKE_POINT_COUNT = 48;

/** From the form, takes photos for the field with `label` and returns to the form. */
export async function takePhoto(
  { t, press }: ScenarioContext,
  label: string,
  shotCount: number = 1,
): Promise<void> {
  await press(t('capture.photos.addTo', { label }));
  for (let shotIndex = 0; shotIndex < shotCount; shotIndex += 1) await press(t('capture.camera.shutter'));
  await press(t('common.done'));
}

/** Draws a line of shrinking loops on the signature pad. */
export async function drawStroke({ page, t }: ScenarioContext): Promise<void> {
  const pad = page.getByLabel(t('capture.signature.pad'), { exact: true });
  await pad.hover();
  const box = await pad.boundingBox();
  if (!box) throw new Error('The signature pad has no bounding box');
  for (let pointIndex = 0; pointIndex <= STROKE_POINT_COUNT; pointIndex += 1) {
    const progress = pointIndex / STROKE_POINT_COUNT;
    const angle = progress * 10.5 * Math.PI;
    const loopHeight = 0.07 + 0.2 * Math.cos(progress * 5) ** 2;
    const rise = loopHeight * (1 - Math.cos(angle));
    await page.mouse.move(
      box.x + box.width * (0.1 + 0.7 * progress + 0.06 * Math.sin(angle) + 0.2 * rise),
      box.y + box.height * (0.72 - rise),
    );
    if (pointIndex === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

/** From the form, signs the field with `label` as the prefilled signer and returns to the form. */
export async function signField(context: ScenarioContext, label: string): Promise<void> {
  const { page, t, press } = context;
  await press(t('capture.signature.sign', { label }));
  await press(t('capture.signature.continue'));
  await drawStroke(context);
  await press(t('capture.signature.save'));
  await page
    .getByRole('button', { name: t('capture.signature.signAgain', { label }), exact: true })
    .waitFor();
}
