import type { Contact } from '@/domain/entities/contact';
import { importAttachmentFile } from '@/redux/attachmentThunks';
import { opsEnqueued } from '@/redux/database/actions';
import { createWriteOp } from '@/redux/database/createOps';
import { getExportPath } from '@/redux/persistence/filePaths';
import type { RootState } from '@/redux/rootReducer';
import { selectCurrentUser } from '@/redux/selectors/session';
import type { AppThunk } from '@/redux/store';

import { createMailOp } from '../messages/createMailOp';
import type { PrintedReport } from './printReport';

type ReportFile = Pick<PrintedReport, 'processId' | 'uri' | 'title'>;

function selectExportPath(state: RootState, { title }: ReportFile): string {
  return getExportPath(selectCurrentUser(state).id, title, 'pdf');
}

export function shareReport(report: ReportFile): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { files, documents }) => {
    const uri = await files.copyFile(report.uri, selectExportPath(getState(), report));
    await documents.shareFile(uri, { format: 'pdf', title: report.title });
  };
}

/** Queues the PDF as an attachment, so that the server keeps what was sent, and the mail that depends on it. */
export function sendReport(report: ReportFile, recipients: readonly Contact[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { processId, uri } = report;
    const attachment = await dispatch(importAttachmentFile({ processId, kind: 'pdf', source: { uri } }));
    const state = getState();
    const exportPath = selectExportPath(state, report);
    const contactIds = recipients.map(({ id }) => id);
    const input = {
      processId,
      contactIds,
      attachmentId: attachment.id,
      fileName: exportPath.slice(exportPath.lastIndexOf('/') + 1),
      deviceTime: services.clock.getTime(),
    };
    const mailOp = createMailOp(state, services, {
      command: { name: 'sendReport', input },
      processId,
      contactIds,
      logEntry: { type: 'send_report', recipientNames: recipients.map(({ name }) => name) },
      dependsOn: [attachment.id],
    });
    dispatch(opsEnqueued([createWriteOp(state, services, 'attachments', attachment), mailOp]));
  };
}
