import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { useAppSelector } from '@/hooks/useStore';
import { selectProcessAggregate } from '@/redux/selectors/processes';
import { selectSaveState } from '@/redux/selectors/syncStatus';
import { MAX_CHROME_FONT_SCALE } from '@/theme/textStyles';

const SAVE_ICONS = {
  saved: 'checkmark-circle',
  saving: 'ellipsis-horizontal-circle',
  failed: 'warning',
} as const;

/** Whether the answers are stored on the phone, and how many files still wait for their upload. */
export function SaveIndicator({ processId }: { processId: string }): ReactElement {
  const { t } = useTranslation();
  const saveState = useAppSelector((state) => selectSaveState(state, processId));
  const uploadCount = useAppSelector(
    (state) =>
      selectProcessAggregate(state, processId).ops.filter(({ table }) => table === 'attachments').length,
  );
  return (
    <Row gap="md">
      {uploadCount > 0 && (
        <Row gap="xs" accessible aria-label={t('forms.pendingUploads', { count: uploadCount })}>
          <Icon name="cloud-upload-outline" size={14} color="onHeader" />
          <AppText variant="caption" color="onHeader" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {uploadCount}
          </AppText>
        </Row>
      )}
      <Row gap="xs">
        <Icon name={SAVE_ICONS[saveState]} size={14} color="onHeader" />
        <AppText variant="caption" color="onHeader" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {t(`forms.saveState.${saveState}`)}
        </AppText>
      </Row>
    </Row>
  );
}
