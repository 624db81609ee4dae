import { Fragment, type ReactElement, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { PillButton, type ButtonAction } from '@/components/PillButton';
import { RoundIconButton } from '@/components/RoundIconButton';
import { SectionCard } from '@/components/SectionCard';
import type { IconName } from '@/theme/appearances';

const MAX_PREVIEW_ROW_COUNT = 4;

interface ListPreviewCardProps<Item> {
  icon: IconName;
  title: string;
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  emptyText?: string;
  addAction?: ButtonAction;
  /** Opens the screen with the whole, virtualized list. */
  showAllAction: ButtonAction;
  /** Shown below the rows. */
  children?: ReactNode;
}

/** A card with the first rows of a list of any length. */
export function ListPreviewCard<Item extends { id: string }>({
  icon,
  title,
  items,
  renderItem,
  emptyText,
  addAction,
  showAllAction,
  children,
}: ListPreviewCardProps<Item>): ReactElement {
  return (
    <SectionCard
      icon={icon}
      title={title}
      accessory={addAction && <RoundIconButton icon="add" {...addAction} />}
    >
      {items.slice(0, MAX_PREVIEW_ROW_COUNT).map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {items.length === 0 && emptyText ? <AppText color="secondaryText">{emptyText}</AppText> : null}
      {children}
      {items.length > MAX_PREVIEW_ROW_COUNT && <PillButton isCompact variant="tinted" {...showAllAction} />}
    </SectionCard>
  );
}
