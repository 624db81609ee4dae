import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import type { PressAction } from '@/hooks/usePressAction';

import { hasGaps, type ReportGaps } from './printReport';

interface ReportGapsNoticeProps {
  gaps: ReportGaps;
  onRetry?: PressAction;
  style?: StyleProp<ViewStyle>;
}

export function ReportGapsNotice({ gaps, onRetry, style }: ReportGapsNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (!hasGaps(gaps)) return null;
  const warnings = [
    gaps.missingImageCount > 0 && t('reports.warnings.missingImages', { count: gaps.missingImageCount }),
    gaps.mayLackAnswers && t('reports.warnings.outdated'),
    gaps.mayLackTimeEntries && t('reports.warnings.timeEntries'),
  ].filter(Boolean);
  return (
    <Column style={style}>
      <Notice
        icon="warning-outline"
        hue="warning"
        title={t('reports.warnings.title')}
        body={warnings.join(' ')}
        actions={
          onRetry && [
            { label: t('reports.warnings.reload'), icon: 'cloud-download-outline', onPress: onRetry },
          ]
        }
      />
    </Column>
  );
}
