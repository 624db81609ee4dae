import type { ReactElement } from 'react';

import { NotFoundScreen } from '../shell/NotFoundScreen';
import { RoleGate } from '../shell/RoleGate';
import { useTemplateEditor, type TemplateEditor, type TemplateRouteParams } from './useTemplateEditor';

interface TemplateGateProps extends TemplateRouteParams {
  children: (editor: TemplateEditor) => ReactElement;
}

/** Renders a screen of one template, for admins only. */
export function TemplateGate({ children, ...params }: TemplateGateProps): ReactElement {
  const editor = useTemplateEditor(params);
  return <RoleGate minimumRole="admin">{editor ? children(editor) : <NotFoundScreen />}</RoleGate>;
}
