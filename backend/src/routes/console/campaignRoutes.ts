import {
  type AuditAction,
  CAMPAIGN_STATES,
  type CampaignInput,
  CAMPAIGN_FIELD_LABELS,
  campaignInputSchema,
  campaignRevisionSchema,
  campaignUpdateSchema,
  RESPONSE_OUTCOME_LABELS,
  type ResponseInput,
  responseInputSchema,
} from '@elsesaid/domain';
import { z } from 'zod';
import { RefusalError } from '../../errors';
import type { ServerServices } from '../../serverServices';
import { describeChanges } from '../../services/auditLog/describeChanges';
import { getCampaigns } from '../../services/campaigns/campaignCollections';
import {
  type CampaignVersion,
  closeCampaign,
  createCampaign,
  deleteCampaignDraft,
  publishCampaign,
  updateCampaign,
} from '../../services/campaigns/editCampaigns';
import { publishResponse, withdrawResponse } from '../../services/campaigns/editResponses';
import { getCampaignWithResponses, listCampaigns } from '../../services/campaigns/readCampaigns';
import { parseInput } from '../parseInput';
import {
  createEditorRoutes,
  type EditorContext,
  parseBody,
  parseCursor,
  parseId,
  respondWithChange,
} from './editorRequest';

const stateQuerySchema = z.enum(CAMPAIGN_STATES).nullable();

const describeResponse = ({ from, outcome }: ResponseInput) => [`${from}: ${RESPONSE_OUTCOME_LABELS[outcome]}`];

async function readCampaign(context: EditorContext, campaignId = parseId(context, 'campaignId')) {
  const { campaign, responses } = await getCampaignWithResponses(context.var.services, campaignId);
  return { campaign, responses, subject: { id: campaignId, label: campaign.title } };
}

async function changeState(
  context: EditorContext,
  action: AuditAction,
  applyChange: (services: ServerServices, version: CampaignVersion) => Promise<object | void>,
): Promise<Response> {
  const { revision } = await parseBody(context, campaignRevisionSchema);
  const { subject } = await readCampaign(context);
  return respondWithChange(context, { action, subject, details: [] }, (services) =>
    applyChange(services, { id: subject.id, revision }),
  );
}

export const campaignRoutes = createEditorRoutes()
  .get('/', async (context) => {
    const state = parseInput(stateQuerySchema, context.req.query('state') ?? null);
    return context.json(await listCampaigns(context.var.services, { state, cursor: parseCursor(context) }));
  })
  .post('/', async (context) => {
    const input = await parseBody(context, campaignInputSchema);
    const subject = { id: getCampaigns(context.var.services.firestore).doc().id, label: input.title };
    return respondWithChange(context, { action: 'campaign.create', subject, details: [] }, (services) =>
      createCampaign(services, input, subject.id),
    );
  })
  .post('/responses', async (context) => {
    const input = await parseBody(context, responseInputSchema);
    const { subject } = await readCampaign(context, input.campaignId);
    const details = describeResponse(input);
    return respondWithChange(context, { action: 'campaign.publishResponse', subject, details }, (services) =>
      publishResponse(services, input),
    );
  })
  .get('/:campaignId', async (context) =>
    context.json(await getCampaignWithResponses(context.var.services, parseId(context, 'campaignId'))),
  )
  .post('/:campaignId/update', async (context) => {
    const { revision, input } = await parseBody(context, campaignUpdateSchema);
    const { campaign, subject } = await readCampaign(context);
    const details = describeChanges<CampaignInput>(campaign, input, CAMPAIGN_FIELD_LABELS);
    return respondWithChange(context, { action: 'campaign.update', subject, details }, (services) =>
      updateCampaign(services, { id: campaign.id, revision }, input),
    );
  })
  .post('/:campaignId/publish', (context) => changeState(context, 'campaign.publish', publishCampaign))
  .post('/:campaignId/close', (context) => changeState(context, 'campaign.close', closeCampaign))
  .post('/:campaignId/delete', (context) => changeState(context, 'campaign.delete', deleteCampaignDraft))
  .post('/:campaignId/responses/:responseId/withdraw', async (context) => {
    const responseId = parseId(context, 'responseId');
    const { responses, subject } = await readCampaign(context);
    const response = responses.find(({ id }) => id === responseId);
    if (!response) throw new RefusalError('not-found', 'This response is no longer published.');
    const details = describeResponse(response);
    return respondWithChange(context, { action: 'campaign.withdrawResponse', subject, details }, (services) =>
      withdrawResponse(services, responseId),
    );
  });
