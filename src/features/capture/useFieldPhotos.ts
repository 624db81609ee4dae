import { shallowEqual } from 'react-redux';

import type { Attachment } from '@/domain/entities/attachment';
import { useAppSelector } from '@/hooks/useStore';
import { selectFieldPhotos } from '@/redux/attachmentThunks';

import type { PhotoTarget } from './photoThunks';

export function useFieldPhotos({ processId, fieldKey }: PhotoTarget): readonly Attachment[] {
  return useAppSelector((state) => selectFieldPhotos(state, processId, fieldKey), shallowEqual);
}
