import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import { IDEMPOTENCY_HEADER } from '../../core/api/counter';
import { id } from '../../core/api/fields';
import { noInput, refusalSchema, type Route } from '../../core/api/route';
import { ROUTES } from '../../core/api/routes';
import { version } from '../../package.json';

const asJson = (schema: z.ZodType) => ({
  content: { 'application/json': { schema } },
});

const WHO: Record<Route['access'], string> = {
  public: 'Anyone',
  signedIn: 'Anyone signed in',
  owner: 'Owners',
  staff: 'Partner staff',
};

function operation(name: string, route: Route): ZodOpenApiOperationObject {
  const { access, idempotent, input, method, path, reply, status } = route;
  const takesInput = input !== noInput;
  return {
    operationId: name,
    summary: route.summary,
    tags: [WHO[access]],
    security: access === 'public' ? [] : [{ session: [] }],
    requestParams: {
      ...(path.includes(':id') && { path: z.object({ id }) }),
      ...(takesInput && method === 'get' && { query: input as z.ZodObject }),
      ...(idempotent && {
        header: z.object({ [IDEMPOTENCY_HEADER]: z.string().optional() }),
      }),
    },
    ...(takesInput && method !== 'get' && { requestBody: asJson(input) }),
    responses: {
      [status]: {
        description: 'Success',
        ...(reply.type !== 'void' && asJson(reply)),
      },
      default: { description: 'A refusal', ...asJson(refusalSchema) },
    },
  };
}

export function openApiDocument(): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const [name, route] of Object.entries<Route>(ROUTES)) {
    const path = route.path.replace(':id', '{id}');
    paths[path] = { ...paths[path], [route.method]: operation(name, route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Keygreet', version },
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
    },
  });
}
