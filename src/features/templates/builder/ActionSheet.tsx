import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import type { PressAction } from '@/hooks/usePressAction';
import type { Appearance } from '@/theme/appearances';

export interface SheetAction extends Appearance {
  title: string;
  subtitle?: string;
  isHidden?: boolean;
  /** The action replaces the sheet with another one, so `onClose` is not called. */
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
