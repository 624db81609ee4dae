import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/components/FieldFrame';
import { Notice } from '@/components/Notice';

import { PhotoStrip } from '../../capture/PhotoStrip';
import { SignatureTile } from '../../capture/SignatureTile';
import { useFormController } from '../FormContext';
import type { InputProps } from './inputProps';

export function FormPhotos({ valueKey, label }: { valueKey: string; label: string }): ReactElement {
  const { t } = useTranslation();
  const { processId, isReadOnly } = useFormController();
  if (!processId) return <Notice icon="camera-outline" hue="neutral" body={t('forms.previewOnly')} />;
  return <PhotoStrip processId={processId} fieldKey={valueKey} label={label} isReadOnly={isReadOnly} />;
}

export function PhotoInput({ row, frame }: InputProps): ReactElement {
  return (
    <FieldFrame {...frame}>
      <FormPhotos valueKey={row.key} label={row.label} />
    </FieldFrame>
  );
}

export function SignatureInput({ row, frame }: InputProps): ReactElement {
  const { t } = useTranslation();
  const { processId, isReadOnly } = useFormController();
  return (
    <FieldFrame {...frame}>
      {processId ? (
        <SignatureTile processId={processId} valueKey={row.key} field={row.field} isReadOnly={isReadOnly} />
      ) : (
        <Notice icon="create-outline" hue="neutral" body={t('forms.previewOnly')} />
      )}
    </FieldFrame>
  );
}
