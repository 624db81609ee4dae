import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useConfirm } from '@/hooks/useConfirm';
import { useSession } from '@/hooks/useSession';
import { submitProcess } from '@/redux/processThunks';
import { selectValidationErrors } from '@/redux/selectors/processes';
import { selectIsOffline } from '@/redux/selectors/syncStatus';
import { captureGps } from '@/services/captureGps';
import { useServices } from '@/services/ServicesContext';

import type { LoadedProcess } from './ProcessGate';
import { useProcessContacts } from './useProcessContacts';

interface SubmitOptions extends LoadedProcess {
  onInvalid: () => void;
  onSubmitted?: () => void;
}

/** Returns the Submit action: validate, capture the location, store the change, and confirm it to the user. */
export function useSubmitProcess({
  process,
  template,
  onInvalid,
  onSubmitted,
}: SubmitOptions): () => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const { store, persistence } = useSession();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const canSendReport = useProcessContacts(process).some(({ email }) => email);

  return async () => {
    Keyboard.dismiss();
    const errorCount = selectValidationErrors(store.getState(), process.id).length;
    if (errorCount > 0) {
      services.haptics.play('error');
      AccessibilityInfo.announceForAccessibility(t('forms.incomplete', { count: errorCount }));
      onInvalid();
      return;
    }

    const gps = await captureGps(services);
    if (template.isGpsRequired && gps.status === 'unavailable' && gps.reason !== 'no_fix') {
      const isConfirmed = await confirm({
        icon: 'location-outline',
        hue: 'warning',
        title: t('forms.gps.requiredTitle'),
        body: t(`forms.gps.${gps.reason}`),
        confirmLabel: t('common.openSettings'),
      });
      if (isConfirmed) await services.links.openSettings();
      return;
    }

    store.dispatch(submitProcess(process.id, gps));
    await persistence.waitUntilStored();
    services.haptics.play('success');
    // The user may have left the screen while the location was being determined.
    if (navigation.isFocused()) onSubmitted?.();
    const isConfirmed = await confirm({
      icon: 'checkmark',
      hue: 'success',
      title: t('forms.submitted.title'),
      body: t(selectIsOffline(store.getState()) ? 'forms.submitted.offline' : 'forms.submitted.online'),
      confirmLabel: t(canSendReport ? 'reports.send.shortAction' : 'common.done'),
      cancelLabel: canSendReport ? t('common.done') : null,
    });
    if (isConfirmed && canSendReport) router.navigate(`/processes/${process.id}/report?action=send`);
  };
}
