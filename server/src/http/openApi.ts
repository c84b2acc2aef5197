import { errorBody, idempotencyKey, routes, type RouteSpec } from '@wallet/core/contract';
import { z } from 'zod';
import manifest from '../../package.json' with { type: 'json' };

function schemaOf(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.JSONSchema {
  const json = z.toJSONSchema(schema, { io });
  delete json.$schema;
  return json;
}

function parametersOf(schema: z.ZodType | undefined, place: 'path' | 'query' | 'header'): object[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = schemaOf(schema, 'input');
  return Object.entries(properties).map(([name, field]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: field,
  }));
}

function operationOf(spec: RouteSpec): object {
  const json = (schema: object): object => ({ 'application/json': { schema } });
  const content = spec.upload
    ? { 'application/octet-stream': {} }
    : spec.body && json(schemaOf(spec.body, 'input'));
  return {
    summary: spec.summary,
    security:
      spec.access === 'public' ? [] : [{ [spec.access === 'administrator' ? 'administrator' : 'user']: [] }],
    parameters: [
      ...parametersOf(spec.params, 'path'),
      ...parametersOf(spec.query, 'query'),
      ...parametersOf(spec.keyed && z.object({ 'Idempotency-Key': idempotencyKey }), 'header'),
    ],
    requestBody: content && { required: true, content },
    responses: {
      200: { description: 'Success', content: json(schemaOf(spec.reply, 'output')) },
      default: { description: 'A refusal or a fault', content: json({ $ref: '#/components/schemas/Error' }) },
    },
  };
}

export function openApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, spec] of Object.entries<RouteSpec>(routes)) {
    const [method = '', path = ''] = name.split(' ');
    (paths[path] ??= {})[method.toLowerCase()] = operationOf(spec);
  }
  const bearer = { type: 'http', scheme: 'bearer' };
  return {
    openapi: '3.1.0',
    info: { title: 'Payroll Wallet API', version: manifest.version },
    paths,
    components: {
      schemas: { Error: schemaOf(errorBody, 'output') },
      securitySchemes: { user: bearer, administrator: bearer },
    },
  };
}
