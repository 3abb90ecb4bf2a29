import { ApiError } from '../http/errors.ts';
import { idSchema } from '../http/fieldSchemas.ts';
import type { PageContext } from './context.ts';

/** Throws `not_found` when the path parameter is no UUID, as in a damaged link. */
export function getIdParam(c: PageContext, name: string): string {
  const { data: id } = idSchema.safeParse(c.req.param(name));
  if (id === undefined) throw new ApiError('not_found', `Path parameter ${name} is no UUID.`);
  return id;
}
