import { writeFileSync } from 'node:fs';

import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { errorResponse, PERMISSIONS, ROUTES, type Route } from '@ospiva/contract';
import { z } from 'zod';

import { version } from '../package.json';

const idempotencyHeader = z.object({ 'Idempotency-Key': z.string().optional() });

function requestOf({ method, access, params, query, body, upload }: Route): RouteConfig['request'] {
  const file = upload && z.object({ [upload]: z.string().meta({ format: 'binary' }) });
  const schema = file || body;
  return {
    params,
    query,
    headers: method !== 'get' && access !== 'anyone' ? idempotencyHeader : undefined,
    body: schema && {
      required: true,
      content: { [file ? 'multipart/form-data' : 'application/json']: { schema } },
    },
  };
}

function responsesOf({ reply, serves, creates }: Route): RouteConfig['responses'] {
  const content = { [serves ?? 'application/json']: { schema: reply ?? z.string() } };
  return {
    ...(reply || serves
      ? { [creates ? 201 : 200]: { description: 'Success', content } }
      : { 204: { description: 'Success' } }),
    default: {
      description: 'A refusal',
      content: { 'application/json': { schema: errorResponse } },
    },
  };
}

function audienceOf({ access }: Route): string {
  if (access === 'anyone') return access;
  const grant = PERMISSIONS[access];
  const staff = 'staff' in grant ? grant.staff.map((role) => `${role} staff`) : [];
  return [...grant.roles.map((role) => role ?? 'new'), ...staff].join(', ');
}

const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });

for (const [operationId, route] of Object.entries<Route>(ROUTES)) {
  const { method, summary, access } = route;
  registry.registerPath({
    operationId,
    method,
    path: route.path.replace(':id', '{id}'),
    summary,
    description: `Open to: ${audienceOf(route)}`,
    security: access === 'anyone' ? [] : [{ accessToken: [] }],
    request: requestOf(route),
    responses: responsesOf(route),
  });
}

const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
  openapi: '3.1.0',
  info: { title: 'Ospiva', version },
});
writeFileSync('docs/openapi.json', `${JSON.stringify(document, null, 2)}\n`);
