import {
  blockSchema,
  bookingSchema,
  errorBodySchema,
  instructorProfileSchema,
  packageSchema,
  placeSchema,
  reviewSchema,
  routes,
  savedBlockSchema,
  sessionSchema,
  userSchema,
  type RouteDefinition,
} from '@kerbside/core';
import type { INestApplication } from '@nestjs/common';
import {
  ApiBearerAuth,
  ApiBody,
  ApiOperation,
  ApiParam,
  ApiQuery,
  ApiResponse,
  DocumentBuilder,
  SwaggerModule,
  type OpenAPIObject,
  type SchemaObject,
} from '@nestjs/swagger';
import { z } from 'zod';

const TARGET = 'openapi-3.0';

/** Models that several responses share. Any other response is named after its route. */
const SHARED_MODELS = {
  Block: blockSchema,
  Booking: bookingSchema,
  InstructorProfile: instructorProfileSchema,
  Package: packageSchema,
  Place: placeSchema,
  Refusal: errorBodySchema,
  Review: reviewSchema,
  SavedBlock: savedBlockSchema,
  Session: sessionSchema,
  User: userSchema,
};

const models = z.registry<{ id: string }>();
for (const [id, schema] of Object.entries(SHARED_MODELS)) models.add(schema, { id });
for (const [name, { response }] of Object.entries<RouteDefinition>(routes)) {
  if (response && !models.has(response)) models.add(response, { id: `${name}Response` });
}

function getModelUri(id: string | undefined): string {
  return `#/components/schemas/${id}`;
}

function toInputSchema(schema: z.ZodType): SchemaObject {
  return z.toJSONSchema(schema, { target: TARGET, io: 'input' }) as SchemaObject;
}

function createModelSchemas(): Record<string, SchemaObject> {
  const { schemas } = z.toJSONSchema(models, { target: TARGET, uri: getModelUri });
  // OpenAPI 3.0 has no $id keyword.
  for (const schema of Object.values(schemas)) delete schema.$id;
  return schemas as Record<string, SchemaObject>;
}

function listParameters(
  schema: z.ZodType | undefined,
): { name: string; required: boolean; schema: SchemaObject }[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = toInputSchema(schema);
  return Object.entries(properties).map(([name, property]) => ({
    name,
    required: required.includes(name),
    schema: property as SchemaObject,
  }));
}

export function describeRoute(route: RouteDefinition, status: number): MethodDecorator[] {
  const response = route.response && {
    schema: { $ref: getModelUri(models.get(route.response)?.id) },
  };
  return [
    ApiOperation({ summary: route.summary, description: `Access: ${route.access}.` }),
    ...(route.access === 'public' ? [] : [ApiBearerAuth()]),
    ...listParameters(route.params).map((parameter) => ApiParam(parameter)),
    ...listParameters(route.query).map((parameter) => ApiQuery(parameter)),
    ...(route.body ? [ApiBody({ schema: toInputSchema(route.body) })] : []),
    ApiResponse({ status, description: 'Success', ...response }),
    ApiResponse({
      status: 'default',
      description: 'Refusal',
      schema: { $ref: getModelUri('Refusal') },
    }),
  ];
}

export function createOpenApiDocument(app: INestApplication): OpenAPIObject {
  const base = new DocumentBuilder()
    .setTitle('Kerbside API')
    .setVersion('1')
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .build();
  const components = { ...base.components, schemas: createModelSchemas() };
  return SwaggerModule.createDocument(app, { ...base, components });
}
