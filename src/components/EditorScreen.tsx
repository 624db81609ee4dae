import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/theme/appearances';

import { PillButton } from './PillButton';
import { ScrollBody } from './ScrollBody';
import { StackScreen } from './StackScreen';

interface EditorScreenProps extends Omit<ComponentProps<typeof StackScreen>, 'hasOverlap' | 'footer'> {
  /** Defaults to "Save". */
  submitLabel?: string;
  submitIcon?: IconName;
  isSubmitDisabled?: boolean;
  onSubmit: () => Promise<void>;
}

/** A screen of input cards, starting with a raised one, with its submit button pinned to the bottom. */
export function EditorScreen({
  submitLabel,
  submitIcon,
  isSubmitDisabled,
  onSubmit,
  children,
  ...headerProps
}: EditorScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen
      {...headerProps}
      hasOverlap
      footer={
        <PillButton
          isFlexible
          icon={submitIcon}
          label={submitLabel ?? t('common.save')}
          isDisabled={isSubmitDisabled}
          onPress={onSubmit}
        />
      }
    >
      <ScrollBody>{children}</ScrollBody>
    </StackScreen>
  );
}
