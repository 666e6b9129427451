import type { FormEventHandler } from 'react';
import { FormProvider } from 'react-hook-form';
import type { CampaignForm } from '../../hooks/useCampaignForm';
import { CampaignFields } from './CampaignFields';
import { CampaignPreview } from './CampaignPreview';

/** The id by which a button in the page's header submits the form. */
export const CAMPAIGN_FORM_ID = 'campaign-form';

interface CampaignFormViewProps {
  form: CampaignForm;
  isDisabled: boolean;
  onSubmit: FormEventHandler;
}

export function CampaignFormView({ form, isDisabled, onSubmit }: CampaignFormViewProps) {
  return (
    <FormProvider {...form}>
      <div className="grid grid-cols-1 items-start gap-6 xl:grid-cols-[minmax(0,1fr)_22rem]">
        <form id={CAMPAIGN_FORM_ID} noValidate onSubmit={onSubmit}>
          <fieldset disabled={isDisabled} className="min-w-0 space-y-4">
            <CampaignFields />
          </fieldset>
        </form>
        <CampaignPreview />
      </div>
    </FormProvider>
  );
}
