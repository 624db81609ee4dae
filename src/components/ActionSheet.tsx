import type { ReactElement } from 'react';

import type { PressAction } from '@/hooks/usePressAction';
import type { Appearance } from '@/theme/appearances';

import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction extends Appearance {
  title: string;
  subtitle?: string;
  isHidden?: boolean;
  /** The action replaces the sheet with another sheet or a dialog, so `onClose` is not called. */
  isSubmenu?: boolean;
  onPress: PressAction;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** Closes before it runs the chosen action. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {actions
        .filter(({ isHidden }) => !isHidden)
        .map((action, index) => (
          <ListRow
            key={index}
            variant="plain"
            leading={<IconTile icon={action.icon} hue={action.hue} />}
            title={action.title}
            subtitle={action.subtitle}
            onPress={() => {
              if (!action.isSubmenu) onClose();
              return action.onPress();
            }}
          />
        ))}
    </Sheet>
  );
}
