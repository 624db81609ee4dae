import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { createStylesHook } from '@/theme';
import { STATUS_APPEARANCES, type Appearance } from '@/theme/appearances';

import { selectOpenDefectCount } from '../defects/defectSelectors';
import { selectVacancies } from './overviewSelectors';
import { selectSubmittedProcesses } from './review/reviewSelectors';
import { useOverdueTasks } from './useOverdueTasks';

interface CountTileProps extends Appearance {
  label: string;
  count: number;
  href: Href;
}

function CountTile({ label, count, href, ...appearance }: CountTileProps): ReactElement {
  const { formatCount } = useFormatters();
  const styles = useStyles();
  return (
    <Touchable aria-label={`${label}: ${count}`} onPress={() => router.navigate(href)} style={styles.tile}>
      <Row isWrapping style={styles.figure}>
        <IconTile {...appearance} />
        <AppText
          variant="screenTitle"
          color={count > 0 ? 'text' : 'secondaryText'}
          maxFontSizeMultiplier={1.3}
        >
          {formatCount(count)}
        </AppText>
      </Row>
      <AppText variant="label">{label}</AppText>
    </Touchable>
  );
}

export function CountTiles(): ReactElement {
  const { t } = useTranslation();
  const reviewCount = useAppSelector(selectSubmittedProcesses).length;
  const overdueCount = useOverdueTasks().length;
  const defectCount = useAppSelector(selectOpenDefectCount);
  const vacancyCount = useAppSelector(selectVacancies).length;
  return (
    <Row isWrapping gap="md">
      <CountTile
        {...STATUS_APPEARANCES.submitted}
        label={t('overview.counts.review')}
        count={reviewCount}
        href="/overview/review"
      />
      <CountTile
        icon="alarm-outline"
        hue="danger"
        label={t('overview.counts.overdue')}
        count={overdueCount}
        href="/overview/overdue"
      />
      <CountTile
        icon="construct-outline"
        hue="warning"
        label={t('overview.counts.defects')}
        count={defectCount}
        href="/defects"
      />
      <CountTile
        icon="key-outline"
        hue="indigo"
        label={t('overview.counts.vacant')}
        count={vacancyCount}
        href="/overview/vacant-units"
      />
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, radius, shadows, spacing }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignSelf: 'stretch',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  figure: { justifyContent: 'space-between', paddingRight: spacing.xs },
}));
