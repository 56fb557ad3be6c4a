import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { updateBranding } from '@/lib/database/branding';
import { brandingSchema } from '@/lib/settings/schemas';
import type { BrandingFields } from '@/lib/settings/types';
import { useServices } from '@/providers/ServicesProvider';

import { useDialogs } from './useDialogs';
import { useDiscardGuard } from './useDiscardGuard';
import { useGoBack } from './useGoBack';
import { useWrite } from './useWrite';

export function useBrandingForm({ companyName, licenseLine, contactLine }: BrandingFields) {
  const { logoPicker } = useServices();
  const { showToast } = useDialogs();
  const goBack = useGoBack();
  const { runWrite, isPending } = useWrite(updateBranding);
  const { control, formState, handleSubmit, reset, setFocus } = useForm<BrandingFields>({
    resolver: zodResolver(brandingSchema),
    defaultValues: { companyName, licenseLine, contactLine },
    mode: 'onChange',
  });
  const releaseGuard = useDiscardGuard(formState.isDirty);

  const saveAndClose = handleSubmit(async (fields) => {
    if (!(await runWrite(fields)).ok) return;
    releaseGuard();
    showToast('Branding saved');
    goBack();
  });

  // iOS ends an app whose photo permission changes, which would lose unsaved text.
  const saveAndOpenSystemSettings = handleSubmit(async (fields) => {
    if (!(await runWrite(fields)).ok) return;
    reset(fields);
    logoPicker.openSystemSettings();
  });

  return { control, setFocus, isSaving: isPending, saveAndClose, saveAndOpenSystemSettings };
}
