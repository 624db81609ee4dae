import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SectionCard } from '@/components/SectionCard';
import { Tag } from '@/components/Tag';
import type { Site } from '@/domain/entities/property';
import { sortByText } from '@/domain/searchText';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { selectMeters } from '@/redux/selectors/processes';
import { METER_APPEARANCES } from '@/theme/appearances';

/** Lists the last approved reading of each meter. A property without meters of its own gets no card. */
export function MetersCard({ site }: { site: Site }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatDecimal } = useFormatters();
  const meters = useAppSelector((state) => selectMeters(state, { ...site, unitId: site.unitId ?? null }));
  if (meters.length === 0 && !site.unitId) return null;
  return (
    <SectionCard icon="speedometer-outline" title={t('properties.meters.title')}>
      {sortByText(meters, ({ meterType, serialNumber }) => `${meterType} ${serialNumber}`).map((meter) => (
        <ListRow
          key={meter.id}
          variant="plain"
          leading={<IconTile {...METER_APPEARANCES[meter.meterType]} />}
          title={t(`terms.meterType.${meter.meterType}`)}
          subtitle={meter.serialNumber}
          value={formatDecimal(meter.reading)}
        >
          <Tag icon="calendar-outline" label={formatDate(meter.readAt)} />
        </ListRow>
      ))}
      {meters.length === 0 && <AppText color="secondaryText">{t('properties.meters.empty')}</AppText>}
    </SectionCard>
  );
}
