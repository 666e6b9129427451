import { feedInputSchema, feedTrialInputSchema, idSchema, outletInputSchema, topicInputSchema } from '@elsesaid/domain';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { RefusalError } from '../../errors';
import type { ServerServices } from '../../serverServices';
import { describeChanges } from '../../services/auditLog/describeChanges';
import { getOutlets, getTopics } from '../../services/collections';
import { getFeeds } from '../../services/feeds/feedDocuments';
import { listFeeds, runFeedTrial, saveFeed } from '../../services/feeds/manageFeeds';
import { listOutlets, saveOutlet } from '../../services/outlets/manageOutlets';
import { editTopic, listTopics } from '../../services/topics/manageTopics';
import { parseInput } from '../parseInput';
import { createEditorRoutes, type EditorContext, parseBody, respondWithChange } from './editorRequest';

const changesSchema = z.looseObject({ id: idSchema.nullable() });

interface CatalogueResource<Input> {
  name: 'outlet' | 'feed' | 'topic';
  getCollection: (firestore: Firestore) => CollectionReference;
  schema: z.ZodType<Input>;
  fieldLabels: Partial<Record<keyof Input, string>>;
  getSubjectLabel: (input: Input) => string;
  save: (services: ServerServices, input: Input) => Promise<object | void>;
}

/** A null `id` creates a document. Otherwise an absent field keeps its value, which another editor may have set. */
async function saveResource<Input extends object>(context: EditorContext, resource: CatalogueResource<Input>) {
  const changes = await parseBody(context, changesSchema);
  const { id } = changes;
  const collection = resource.getCollection(context.var.services.firestore);
  const stored = id === null ? undefined : ((await collection.doc(id).get()).data() as Input | undefined);
  if (id !== null && !stored) throw new RefusalError('not-found', `This ${resource.name} does not exist.`);
  const input = parseInput(resource.schema, { ...stored, ...changes });
  const change = {
    action: `${resource.name}.${stored ? 'update' : 'create'}`,
    subject: { id, label: resource.getSubjectLabel(input) },
    details: describeChanges(stored, input, resource.fieldLabels),
  } as const;
  return respondWithChange(context, change, (services) => resource.save(services, input));
}

export const catalogueRoutes = createEditorRoutes()
  .get('/outlets', async (context) => {
    const { services } = context.var;
    const [outlets, feeds] = await Promise.all([listOutlets(services), listFeeds(services)]);
    return context.json({ outlets, feeds });
  })
  .post('/outlets', (context) =>
    saveResource(context, {
      name: 'outlet',
      getCollection: getOutlets,
      schema: outletInputSchema,
      fieldLabels: { name: 'Name', domains: 'Domains', isFullTextAllowed: 'Full text', isPaused: 'Paused' },
      getSubjectLabel: ({ name }) => name,
      save: saveOutlet,
    }),
  )
  .post('/feeds', (context) =>
    saveResource(context, {
      name: 'feed',
      getCollection: getFeeds,
      schema: feedInputSchema,
      fieldLabels: { url: 'Address', category: 'Section', isPaused: 'Paused' },
      getSubjectLabel: ({ url }) => url,
      save: saveFeed,
    }),
  )
  .post('/feeds/trial', async (context) =>
    context.json(await runFeedTrial(context.var.services, await parseBody(context, feedTrialInputSchema))),
  )
  .get('/topics', async (context) => context.json(await listTopics(context.var.services)))
  .post('/topics', (context) =>
    saveResource(context, {
      name: 'topic',
      getCollection: getTopics,
      schema: topicInputSchema,
      fieldLabels: { name: 'Name', category: 'Category', aliases: 'Aliases' },
      getSubjectLabel: ({ name }) => name,
      save: editTopic,
    }),
  );
