import { createCsv } from '@/domain/csvExport';
import { joinLabels } from '@/domain/joinLabels';
import { getExportPath } from '@/redux/persistence/filePaths';
import { selectCurrentUser } from '@/redux/selectors/session';
import type { AppThunk } from '@/redux/store';

import { createLogRows } from './createLogRows';
import { formatPeriod, type LogContext } from './logPresentation';
import { renderPropertyLog } from './renderPropertyLog';

export const LOG_FORMATS = ['csv', 'pdf'] as const;

export function shareLog(context: LogContext, format: (typeof LOG_FORMATS)[number]): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { documents, files, printer }) => {
    const { t, formatters, log } = context;
    const title = joinLabels(t(`terms.kind.${log.kind}`), formatPeriod(formatters, log), log.property.street);
    const path = getExportPath(selectCurrentUser(getState()).id, title, format);
    const uri =
      format === 'pdf'
        ? await files.copyFile(await printer.printToFile(renderPropertyLog(context)), path)
        : await files.writeFile(path, createCsv(createLogRows(context), formatters.language), 'utf8');
    await documents.shareFile(uri, { format, title });
  };
}
