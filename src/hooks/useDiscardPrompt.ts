import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm, type ConfirmationRequest } from './useConfirm';

/** Asks before the screen closes with unsaved input. Call `allowLeaving` after saving, before navigating. */
export function useDiscardPrompt(
  hasUnsavedInput: boolean,
  promptOverrides?: Partial<ConfirmationRequest>,
): { allowLeaving: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirm({
      icon: 'trash-outline',
      hue: 'danger',
      title: t('common.discardPrompt.title'),
      body: t('common.discardPrompt.body'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.discardPrompt.keepEditing'),
      ...promptOverrides,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return {
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}
