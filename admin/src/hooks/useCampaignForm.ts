import { type Campaign, CAMPAIGN_FIELD_LABELS } from '@elsesaid/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import {
  campaignFormSchema,
  type CampaignValues,
  convertToValues,
  listChangedFields,
  mergeEdits,
} from '../forms/campaignValues';
import { useUnsavedChanges } from './useUnsavedChanges';

export function useCampaignForm(defaultValues: CampaignValues) {
  const form = useForm({ resolver: zodResolver(campaignFormSchema), defaultValues });
  return { form, releaseGuard: useUnsavedChanges(form.formState.isDirty) };
}
export type CampaignForm = ReturnType<typeof useCampaignForm>['form'];

export interface CampaignConflict {
  /** The labels of the fields that the other editor changed, and of those that both changed. */
  theirLabels: string[];
  sharedLabels: string[];
  keepEdits: () => void;
  discardEdits: () => void;
}

/** Loads each newer revision of `campaign` into an unedited form, and returns the conflict when the form has edits. */
export function useCampaignConflict(form: CampaignForm, campaign: Campaign): CampaignConflict | null {
  const { reset, getValues } = form;
  const { isDirty, defaultValues } = form.formState;
  const base = defaultValues as CampaignValues;
  const isOutdated = campaign.revision > base.revision;
  useEffect(() => {
    if (isOutdated && !isDirty) reset(convertToValues(campaign));
  }, [campaign, isOutdated, isDirty, reset]);
  if (!isOutdated || !isDirty) return null;

  const latest = convertToValues(campaign);
  const theirFields = listChangedFields(base, latest);
  const sharedFields = listChangedFields(base, getValues()).filter((field) => theirFields.includes(field));
  return {
    theirLabels: theirFields.map((field) => CAMPAIGN_FIELD_LABELS[field]),
    sharedLabels: sharedFields.map((field) => CAMPAIGN_FIELD_LABELS[field]),
    keepEdits: () => {
      const mergedValues = mergeEdits(base, getValues(), latest);
      reset(latest);
      reset(mergedValues, { keepDefaultValues: true });
    },
    discardEdits: () => reset(latest),
  };
}
