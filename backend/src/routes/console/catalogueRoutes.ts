import { feedInputSchema, feedTrialInputSchema, outletInputSchema, topicInputSchema } from '@elsesaid/domain';
import type { CollectionReference, DocumentData } from 'firebase-admin/firestore';
import { describeChanges } from '../../services/auditLog/describeChanges';
import { getOutlets, getTopics } from '../../services/collections';
import { getFeeds } from '../../services/feeds/feedDocuments';
import { listFeeds, runFeedTrial, saveFeed } from '../../services/feeds/manageFeeds';
import { listOutlets, saveOutlet } from '../../services/outlets/manageOutlets';
import { editTopic, listTopics } from '../../services/topics/manageTopics';
import { createEditorRoutes, parseBody, respondWithChange } from './editorRequest';

const OUTLET_FIELD_LABELS = { name: 'Name', domains: 'Domains', isFullTextAllowed: 'Full text', isPaused: 'Paused' };
const FEED_FIELD_LABELS = { url: 'Address', category: 'Section', isPaused: 'Paused' };
const TOPIC_FIELD_LABELS = { name: 'Name', category: 'Category', aliases: 'Aliases' };

async function readStored<Document extends DocumentData>(
  collection: CollectionReference<Document, Document>,
  id: string | null,
): Promise<Document | undefined> {
  return id === null ? undefined : (await collection.doc(id).get()).data();
}

/** Outlets, feeds and topics. A POST with a null `id` creates one. */
export const catalogueRoutes = createEditorRoutes()
  .get('/outlets', async (context) => {
    const { services } = context.var;
    const [outlets, feeds] = await Promise.all([listOutlets(services), listFeeds(services)]);
    return context.json({ outlets, feeds });
  })
  .post('/outlets', async (context) => {
    const input = await parseBody(context, outletInputSchema);
    const stored = await readStored(getOutlets(context.var.services.firestore), input.id);
    const change = {
      action: stored ? 'outlet.update' : 'outlet.create',
      subject: { id: input.id, label: input.name },
      details: describeChanges(stored, input, OUTLET_FIELD_LABELS),
    } as const;
    return respondWithChange(context, change, (services) => saveOutlet(services, input));
  })
  .post('/feeds', async (context) => {
    const input = await parseBody(context, feedInputSchema);
    const stored = await readStored(getFeeds(context.var.services.firestore), input.id);
    const change = {
      action: stored ? 'feed.update' : 'feed.create',
      subject: { id: input.id, label: input.url },
      details: describeChanges(stored, input, FEED_FIELD_LABELS),
    } as const;
    return respondWithChange(context, change, (services) => saveFeed(services, input));
  })
  .post('/feeds/trial', async (context) =>
    context.json(await runFeedTrial(context.var.services, await parseBody(context, feedTrialInputSchema))),
  )
  .get('/topics', async (context) => context.json(await listTopics(context.var.services)))
  .post('/topics', async (context) => {
    const input = await parseBody(context, topicInputSchema);
    const stored = await readStored(getTopics(context.var.services.firestore), input.id);
    const change = {
      action: stored ? 'topic.update' : 'topic.create',
      subject: { id: input.id, label: input.name },
      details: describeChanges(stored, input, TOPIC_FIELD_LABELS),
    } as const;
    return respondWithChange(context, change, (services) => editTopic(services, input));
  });
