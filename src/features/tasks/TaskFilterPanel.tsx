import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, ChoiceChip } from '@/components/ChoiceChip';
import { FieldFrame } from '@/components/FieldFrame';
import { Row } from '@/components/Layout';
import { PillButton } from '@/components/PillButton';
import { SelectField } from '@/components/SelectField';
import { Sheet } from '@/components/Sheet';
import { SheetScrollView } from '@/components/SheetList';
import { toggleItem } from '@/domain/collections';
import { PROCESS_KINDS } from '@/domain/entities/template';
import { PROCESS_STATUSES } from '@/domain/processes/process';
import { useAppSelector } from '@/hooks/useStore';
import { KIND_APPEARANCES, STATUS_APPEARANCES } from '@/theme/appearances';

import { selectPropertyOptions } from '../processes/processOptions';
import { NO_FILTERS, type TaskFilters } from './taskFilters';

interface TaskFilterPanelProps {
  filters: TaskFilters;
  resultCount: number;
  onChange: (filters: TaskFilters) => void;
  onClose: () => void;
}

export function TaskFilterPanel({
  filters,
  resultCount,
  onChange,
  onClose,
}: TaskFilterPanelProps): ReactElement {
  const { t } = useTranslation();
  const propertyOptions = useAppSelector(selectPropertyOptions);
  return (
    <Sheet title={t('common.filters')} onClose={onClose} isTall>
      <SheetScrollView>
        <FieldFrame label={t('tasks.filters.kind')}>
          <ChipGroup>
            {PROCESS_KINDS.map((kind) => (
              <ChoiceChip
                key={kind}
                role="checkbox"
                {...KIND_APPEARANCES[kind]}
                label={t(`terms.kind.${kind}`)}
                isSelected={filters.kinds.includes(kind)}
                onPress={() => onChange({ ...filters, kinds: toggleItem(filters.kinds, kind) })}
              />
            ))}
          </ChipGroup>
        </FieldFrame>
        <FieldFrame label={t('tasks.filters.status')}>
          <ChipGroup>
            {PROCESS_STATUSES.map((status) => (
              <ChoiceChip
                key={status}
                role="checkbox"
                {...STATUS_APPEARANCES[status]}
                label={t(`terms.status.${status}`)}
                isSelected={filters.statuses.includes(status)}
                onPress={() => onChange({ ...filters, statuses: toggleItem(filters.statuses, status) })}
              />
            ))}
          </ChipGroup>
        </FieldFrame>
        <SelectField
          label={t('tasks.filters.property')}
          placeholder={t('tasks.filters.anyProperty')}
          options={propertyOptions}
          selectedId={filters.propertyId}
          onChange={(propertyId) => onChange({ ...filters, propertyId })}
        />
      </SheetScrollView>
      <Row isWrapping>
        <PillButton
          isFlexible
          variant="tinted"
          hue="neutral"
          label={t('common.reset')}
          onPress={() => onChange(NO_FILTERS)}
        />
        <PillButton
          isFlexible
          label={t('tasks.filters.showResults', { count: resultCount })}
          onPress={onClose}
        />
      </Row>
    </Sheet>
  );
}
