import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/components/FieldFrame';
import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { gpsResultSchema, type GpsResult } from '@/domain/forms/gps';
import { parseValue } from '@/domain/forms/values';
import { useFormatters } from '@/hooks/useFormatters';
import { formatGps } from '@/i18n/formatGps';
import { captureGps } from '@/services/captureGps';
import { useServices } from '@/services/ServicesContext';

import { useFormController } from '../FormContext';
import type { InputProps } from './inputProps';

function GpsResultNotice({ result }: { result: GpsResult }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { links } = useServices();
  const { isGpsRequired } = useFormController().template;
  const title = formatGps(t, result);
  if (result.status === 'available') {
    return (
      <Notice
        icon="location"
        hue={result.isApproximate ? 'warning' : 'success'}
        title={title}
        body={formatDateTime(result.fixTime)}
      />
    );
  }
  if (!isGpsRequired || result.reason === 'no_fix')
    return <Notice icon="location-outline" hue="neutral" title={title} />;
  return (
    <Notice
      icon="location-outline"
      hue="warning"
      title={t('forms.gps.requiredTitle')}
      body={t(`forms.gps.${result.reason}`)}
      actions={[{ label: t('common.openSettings'), onPress: links.openSettings }]}
    />
  );
}

export function GpsInput({ frame, value, onChange }: InputProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const result = parseValue(gpsResultSchema, value);
  return (
    <FieldFrame {...frame}>
      {result && <GpsResultNotice result={result} />}
      <PillButton
        isCompact
        variant={result ? 'text' : 'tinted'}
        icon="locate-outline"
        label={t(result ? 'forms.gps.recordAgain' : 'forms.gps.record')}
        onPress={async () => onChange(await captureGps(services))}
      />
    </FieldFrame>
  );
}
