import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { user } from '@shared/contract/accounts';
import { ENDPOINTS_BY_RESOURCE } from '@shared/contract/allEndpoints';
import { driverTrip } from '@shared/contract/driving';
import type { Endpoint } from '@shared/contract/endpoint';
import { refusal } from '@shared/contract/fields';
import { ticket } from '@shared/contract/support';
import { bookingHeaders, trip, tripsApi } from '@shared/contract/trips';

import { description, version } from '../../package.json';

const RECORDS = { Trip: trip, DriverTrip: driverTrip, User: user, SupportTicket: ticket, Refusal: refusal };

const TOKENS = {
  passenger: 'From POST /auth/otp/verify or POST /auth/facebook',
  driver: 'From POST /admin/drivers',
  admin: 'The ADMIN_TOKEN setting',
};

type Content = NonNullable<NonNullable<RouteConfig['request']>['body']>['content'];

function contentOf(json?: z.ZodType, mediaType?: string): Content | undefined {
  if (mediaType) return { [mediaType]: { schema: {} } };
  return json && { 'application/json': { schema: json } };
}

function routeOf(resource: string, name: string, endpoint: Endpoint): RouteConfig {
  const params = Object.fromEntries((endpoint.path.match(/(?<=:)\w+/g) ?? []).map((param) => [param, z.string()]));
  const body = contentOf(endpoint.body, endpoint.upload);
  const answer = contentOf(endpoint.response, endpoint.download);
  return {
    operationId: `${resource}.${name}`,
    tags: [resource],
    summary: endpoint.summary,
    method: endpoint.method.toLowerCase() as RouteConfig['method'],
    path: endpoint.path.replace(/:(\w+)/g, '{$1}'),
    security: endpoint.role === 'anyone' ? [] : [{ [endpoint.role]: [] }],
    request: {
      params: z.object(params),
      query: endpoint.query as z.ZodObject | undefined,
      headers: endpoint === tripsApi.book ? bookingHeaders : undefined,
      body: body && { required: true, content: body },
    },
    responses: {
      [answer ? 200 : 204]: { description: 'Done', content: answer },
      default: { description: 'Refused', content: contentOf(refusal) },
    },
  };
}

/** The contract as an OpenAPI 3.1 document. */
export function openApiJson(): string {
  for (const [id, schema] of Object.entries(RECORDS)) z.globalRegistry.add(schema, { id });
  const routes = Object.entries(ENDPOINTS_BY_RESOURCE).flatMap(([resource, endpoints]) =>
    Object.entries(endpoints).map(([name, endpoint]) => routeOf(resource, name, endpoint)),
  );
  const document = new OpenApiGeneratorV31([
    ...routes.map((route) => ({ type: 'route', route }) as const),
    ...Object.entries(TOKENS).map(([name, source]) => {
      const component = { type: 'http', scheme: 'bearer', description: source } as const;
      return { type: 'component', componentType: 'securitySchemes', name, component } as const;
    }),
  ]).generateDocument({ openapi: '3.1.0', info: { title: 'Taxi Booking API', description, version } });
  return `${JSON.stringify(document, null, 2)}\n`;
}
