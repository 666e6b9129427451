import { type Editor, idSchema } from '@elsesaid/domain';
import { type Context, Hono } from 'hono';
import type { z } from 'zod';
import { RefusalError } from '../../errors';
import type { ServerServices } from '../../serverServices';
import { type AuditedChange, runAuditedChange } from '../../services/auditLog/auditLog';
import { parseInput } from '../parseInput';

export interface EditorEnvironment {
  Variables: { services: ServerServices; editor: Editor };
}
export type EditorContext = Context<EditorEnvironment>;

/** Routes for `createConsoleApi`, which authenticates the editor before any of them runs. */
export const createEditorRoutes = () => new Hono<EditorEnvironment>();

export async function parseBody<Schema extends z.ZodType>(context: Context, schema: Schema): Promise<z.output<Schema>> {
  const body: unknown = await context.req.json().catch(() => {
    throw new RefusalError('invalid-argument', 'The request body is not JSON');
  });
  return parseInput(schema, body);
}

export const parseId = (context: Context, name: string) => parseInput(idSchema, context.req.param(name));

export const parseCursor = (context: Context) => parseInput(idSchema.nullable(), context.req.query('cursor') ?? null);

/** Applies a change under the request's editor in the audit log, and answers with its result or null. */
export async function respondWithChange(
  context: EditorContext,
  change: Omit<AuditedChange, 'editor'>,
  applyChange: (services: ServerServices) => Promise<object | void>,
): Promise<Response> {
  const { services, editor } = context.var;
  const result = await runAuditedChange(services, { ...change, editor }, () => applyChange(services));
  return context.json(result ?? null);
}
