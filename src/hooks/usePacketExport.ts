import type { Project } from '@/lib/jobs/types';
import { describeExportError, type ExportStep } from '@/lib/messages/describeExport';
import { getPacketFileName } from '@/lib/pdf/getPacketFileName';
import { getPageSize } from '@/lib/pdf/pageSize';
import { DIRECTORIES } from '@/lib/storage/paths';
import { useServices } from '@/providers/ServicesProvider';

import { useDialogs } from './useDialogs';
import { useExclusiveTask } from './useExclusiveTask';
import type { ExportChoices } from './useExportChoices';
import { usePacketBuilder } from './usePacket';
import { useSettings } from './useSettings';
import { useShareFile } from './useShareFile';

export function usePacketExport(project: Project, choices: ExportChoices) {
  const { files, printer } = useServices();
  const pageSize = getPageSize(useSettings().paperSize);
  const buildPacket = usePacketBuilder(project, choices);
  const shareFile = useShareFile();
  const { showMessage } = useDialogs();
  const { runTask, pendingTask } = useExclusiveTask<'save' | 'share' | 'print'>();

  function reportError(step: ExportStep, error: unknown) {
    const { title, message } = describeExportError(step, error);
    showMessage(title, message);
  }

  /** Replaces an earlier export of the same day. Resolves to the path, or null after a failure. */
  async function savePdf(): Promise<string | null> {
    const date = new Date();
    const path = `${DIRECTORIES.exports}/${getPacketFileName(project.name, date)}`;
    let step: ExportStep = 'render';
    try {
      const { html } = await buildPacket(date);
      const temporaryUri = await printer.printToFile(html, pageSize);
      step = 'save';
      await files.moveFromUri(temporaryUri, path);
      return path;
    } catch (error) {
      reportError(step, error);
      return null;
    }
  }

  async function openPrintDialog() {
    try {
      const { html } = await buildPacket(new Date());
      await printer.print(html, pageSize);
    } catch (error) {
      reportError('print', error);
    }
  }

  async function sharePacket() {
    const path = await runTask('save', savePdf);
    if (path !== null) await runTask('share', () => shareFile(path, 'pdf'));
  }

  return { pendingTask, sharePacket, printPacket: () => runTask('print', openPrintDialog) };
}
