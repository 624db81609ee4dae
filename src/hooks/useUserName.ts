import { useTranslation } from 'react-i18next';

import { selectRow } from '@/redux/selectors/rows';

import { useAppSelector } from './useStore';

export function useUserName(userId: string | null): string {
  const { t } = useTranslation();
  const name = useAppSelector((state) => selectRow(state, 'users', userId)?.name);
  return name ?? t(userId ? 'common.unknownUser' : 'processes.unassigned');
}
