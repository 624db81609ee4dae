import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toggleItem } from '@/domain/collections';
import { MAX_ROUND_SITE_COUNT } from '@/domain/limits';
import { createSearch } from '@/domain/searchText';
import { createStylesHook } from '@/theme';
import type { Appearance } from '@/theme/appearances';

import { AppText } from './AppText';
import { CheckboxRow } from './CheckboxRow';
import { NoMatchState } from './EmptyState';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { InitialsTile } from './InitialsTile';
import { Column } from './Layout';
import { PillButton } from './PillButton';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { SheetList } from './SheetList';
import { Touchable } from './Touchable';

const MAX_UNSEARCHED_OPTION_COUNT = 8;
/** No field accepts more options than this. */
const MAX_SELECT_ALL_COUNT = MAX_ROUND_SITE_COUNT;
const CHECKBOX_ICONS = { selected: 'checkbox', unselected: 'square-outline' } as const;
const RADIO_ICONS = { selected: 'checkmark-circle', unselected: 'ellipse-outline' } as const;

export interface Option {
  id: string;
  label: string;
  detail?: string;
  tile?: Appearance | 'initials';
}

export interface OptionSheetProps {
  title: string;
  options: readonly Option[];
  /** In the order of selection. */
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
  onClose: () => void;
  isMultiple?: boolean;
  /** Explains an empty `options` and what fills it. */
  emptyText?: string;
}

export function OptionRow({
  option,
  selectedIds,
  onChange,
  onClose,
  isMultiple,
}: Pick<OptionSheetProps, 'selectedIds' | 'onChange' | 'onClose' | 'isMultiple'> & {
  option: Option;
}): ReactElement {
  const styles = useStyles();
  const isSelected = selectedIds.includes(option.id);
  const icons = isMultiple ? CHECKBOX_ICONS : RADIO_ICONS;
  function toggleOption(): void {
    if (isMultiple) {
      onChange(toggleItem(selectedIds, option.id));
    } else {
      onClose();
      onChange([option.id]);
    }
  }
  return (
    <Touchable
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-label={option.label}
      accessibilityHint={option.detail}
      aria-checked={isSelected}
      onPress={toggleOption}
      style={styles.option}
    >
      {option.tile === 'initials' ? (
        <InitialsTile name={option.label} />
      ) : (
        option.tile && <IconTile {...option.tile} />
      )}
      <Column isFlexible>
        <AppText variant="rowTitle">{option.label}</AppText>
        {option.detail ? <AppText color="secondaryText">{option.detail}</AppText> : null}
      </Column>
      <Icon
        name={isSelected ? icons.selected : icons.unselected}
        size={28}
        color={isSelected ? 'primary' : 'secondaryText'}
      />
    </Touchable>
  );
}

function SearchableOptions(sheetProps: OptionSheetProps): ReactElement {
  const { options, selectedIds, onChange, isMultiple } = sheetProps;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchOptions = useMemo(
    () => createSearch(options, ({ label, detail = '' }) => `${label} ${detail}`),
    [options],
  );
  const matches = searchOptions(query);
  const unselectedIds = matches.map(({ id }) => id).filter((id) => !selectedIds.includes(id));

  function toggleMatches(isChecked: boolean): void {
    if (isChecked) onChange([...selectedIds, ...unselectedIds]);
    else onChange(selectedIds.filter((selectedId) => !matches.some(({ id }) => id === selectedId)));
  }

  return (
    <>
      <SearchField placeholder={t('common.search')} query={query} onChange={setQuery} />
      {isMultiple && matches.length > 1 && matches.length <= MAX_SELECT_ALL_COUNT && (
        <CheckboxRow
          label={t('common.selectAll', { count: matches.length })}
          isChecked={unselectedIds.length === 0}
          onChange={toggleMatches}
          isTrailing
        />
      )}
      <SheetList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <OptionRow {...sheetProps} option={item} />}
        ListEmptyComponent={<NoMatchState />}
      />
    </>
  );
}

/** Picks one or several options. A long list gets a search field. */
export function OptionSheet(sheetProps: OptionSheetProps): ReactElement {
  const { title, options, onClose, isMultiple, emptyText } = sheetProps;
  const { t } = useTranslation();
  const isSearchable = options.length > MAX_UNSEARCHED_OPTION_COUNT;
  return (
    <Sheet title={title} onClose={onClose} isTall={isSearchable}>
      {isSearchable ? (
        <SearchableOptions {...sheetProps} />
      ) : (
        <Column>
          {options.map((option) => (
            <OptionRow key={option.id} {...sheetProps} option={option} />
          ))}
          {options.length === 0 && (
            <AppText variant="input" color="secondaryText">
              {emptyText}
            </AppText>
          )}
        </Column>
      )}
      {isMultiple && <PillButton label={t('common.done')} onPress={onClose} />}
    </Sheet>
  );
}

const useStyles = createStylesHook(({ sizes, spacing }) => ({
  option: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
  },
}));
