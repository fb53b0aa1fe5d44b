import { z } from 'zod';
import { API_PREFIX, endpoint, type Endpoint } from '@/types/endpoint';
import { refusalSchema } from '@/types/refusal';

export const openApiEndpoint = endpoint({
  method: 'GET',
  path: '/openapi.json',
  summary: 'This document',
  access: 'public',
  rate: 'general',
  response: z.looseObject({}),
});

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  return z.toJSONSchema(schema, { io, target: 'openapi-3.0', unrepresentable: 'any' });
}

function jsonContent(schema: z.ZodType, io: 'input' | 'output'): object {
  return { content: { 'application/json': { schema: jsonSchema(schema, io) } } };
}

function parameters(schema: z.ZodType | undefined, place: 'path' | 'query'): object[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = jsonSchema(schema, 'input');
  return Object.entries(properties).map(([name, property]) => ({
    name: name === '*' ? 'path' : name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

export function describeApi(endpoints: Endpoint[]): Record<string, unknown> {
  const paths: Record<string, Record<string, object>> = {};
  for (const { method, path, summary, access, params, query, body, response } of endpoints) {
    const template = path.replace(/:(\w+)/g, '{$1}').replace('*', '{path}');
    (paths[template] ??= {})[method.toLowerCase()] = {
      summary: access === 'staff' ? `${summary} (staff)` : summary,
      security: access === 'public' ? [] : [{ bearer: [] }],
      parameters: [...parameters(params, 'path'), ...parameters(query, 'query')],
      requestBody: body && { required: true, ...jsonContent(body, 'input') },
      responses: {
        '2XX': { description: 'Done', ...(response && jsonContent(response, 'output')) },
        default: { $ref: '#/components/responses/refusal' },
      },
    };
  }
  return {
    openapi: '3.0.3',
    info: { title: 'Anime Watching Social', version: '1' },
    servers: [{ url: API_PREFIX }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: { refusal: { description: 'Refused', ...jsonContent(refusalSchema, 'output') } },
    },
  };
}
