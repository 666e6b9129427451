import toast from 'react-hot-toast/headless';
import { describeError } from '../../errors/describeError';
import { showFormError } from '../../errors/showFormError';
import type { CampaignForm } from '../../hooks/useCampaignForm';

/** The form is long, so the failure is also shown where the editor is looking. */
export function showSaveError(form: CampaignForm, error: unknown): void {
  showFormError(form, error);
  toast.error(describeError(error));
}
