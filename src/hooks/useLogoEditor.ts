import { useState } from 'react';

import { removeLogo, replaceLogo } from '@/lib/database/branding';
import { useServices } from '@/providers/ServicesProvider';

import { useDialogs } from './useDialogs';
import { useExclusiveTask } from './useExclusiveTask';
import { useWrite } from './useWrite';

export type LogoFailure = 'denied' | 'unreadable';

/** A change of logo is saved at once. */
export function useLogoEditor() {
  const { files, logoPicker } = useServices();
  const { requestConfirmation, showToast } = useDialogs();
  const { runTask, pendingTask } = useExclusiveTask<'pick'>();
  const [failure, setFailure] = useState<LogoFailure | null>(null);
  const { runWrite: writeLogo } = useWrite((database, pngBase64: string | null) =>
    pngBase64 === null ? removeLogo(database, files) : replaceLogo(database, files, pngBase64),
  );

  async function saveLogo(pngBase64: string | null) {
    const result = await writeLogo(pngBase64);
    if (result.ok) showToast(pngBase64 === null ? 'Logo removed' : 'Logo saved');
  }

  async function pickAndSaveLogo() {
    setFailure(null);
    const result = await logoPicker.pickLogo().catch(() => ({ status: 'unreadable' as const }));
    if (result.status === 'picked') await saveLogo(result.pngBase64);
    else if (result.status !== 'canceled') setFailure(result.status);
  }

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: 'Remove your logo?',
      message: 'PDFs will show only your details. The picture stays in your photos.',
      confirmLabel: 'Remove logo',
      isDestructive: true,
    });
    if (isConfirmed) await saveLogo(null);
  }

  return {
    failure,
    isPicking: pendingTask !== null,
    pickLogo: () => runTask('pick', pickAndSaveLogo),
    confirmRemoval,
  };
}
