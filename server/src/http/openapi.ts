import type { RouteDefinition } from '@kerbside/core';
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

const REFUSAL_SCHEMA: SchemaObject = {
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string' },
    message: { type: 'string', description: 'The sentence to show to the user.' },
    field: { type: 'string', description: 'The input that was refused.' },
  },
};

function toSchemaObject(schema: z.ZodType, io: 'input' | 'output'): SchemaObject {
  return z.toJSONSchema(schema, { target: 'openapi-3.0', io }) as SchemaObject;
}

function listParameters(
  schema: z.ZodType | undefined,
): { name: string; required: boolean; schema: SchemaObject }[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = toSchemaObject(schema, 'input');
  return Object.entries(properties).map(([name, property]) => ({
    name,
    required: required.includes(name),
    schema: property as SchemaObject,
  }));
}

export function describeRoute(route: RouteDefinition, status: number): MethodDecorator[] {
  const response = route.response && { schema: toSchemaObject(route.response, 'output') };
  return [
    ApiOperation({ summary: route.summary, description: `Access: ${route.access}.` }),
    ...(route.access === 'public' ? [] : [ApiBearerAuth()]),
    ...listParameters(route.params).map((parameter) => ApiParam(parameter)),
    ...listParameters(route.query).map((parameter) => ApiQuery(parameter)),
    ...(route.body ? [ApiBody({ schema: toSchemaObject(route.body, 'input') })] : []),
    ApiResponse({ status, description: 'Success', ...response }),
    ApiResponse({
      status: 'default',
      description: 'Refusal',
      schema: { $ref: '#/components/schemas/Refusal' },
    }),
  ];
}

export function createOpenApiDocument(app: INestApplication): OpenAPIObject {
  const base = new DocumentBuilder()
    .setTitle('Kerbside API')
    .setVersion('1')
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .build();
  const components = { ...base.components, schemas: { Refusal: REFUSAL_SCHEMA } };
  return SwaggerModule.createDocument(app, { ...base, components });
}
