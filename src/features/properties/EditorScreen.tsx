import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/PillButton';
import { ScrollBody } from '@/components/ScrollBody';
import { StackScreen } from '@/components/StackScreen';

interface EditorScreenProps {
  title: string;
  subtitle?: string;
  onSave: () => Promise<void>;
  /** The cards, starting with a raised one. */
  children: ReactNode;
}

/** The frame of the property, unit and contact editors, with Save pinned to the bottom. */
export function EditorScreen({ onSave, children, ...headerProps }: EditorScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen
      {...headerProps}
      hasOverlap
      footer={<PillButton isFlexible label={t('common.save')} onPress={onSave} />}
    >
      <ScrollBody>{children}</ScrollBody>
    </StackScreen>
  );
}
