import type { FormTemplate } from '@/domain/entities/template';
import { useAppSelector } from '@/hooks/useStore';
import { selectLatestTemplates } from '@/redux/selectors/templates';

export function useLatestTemplate(templateId: string): FormTemplate | undefined {
  return useAppSelector((state) =>
    selectLatestTemplates(state).find((template) => template.templateId === templateId),
  );
}
