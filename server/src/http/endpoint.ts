import { parseInput, type RouteDefinition } from '@kerbside/core';
import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  HttpStatus,
  RequestMapping,
  RequestMethod,
  SerializeOptions,
  SetMetadata,
  type ExecutionContext,
  type StreamableFile,
} from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { describeRoute } from './openapi.ts';

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

/** The validated and normalised input of a route. */
export interface EndpointInput<R extends RouteDefinition> {
  params: Parsed<R['params']>;
  query: Parsed<R['query']>;
  body: Parsed<R['body']>;
}

export type EndpointOutput<R extends RouteDefinition> = R['response'] extends z.ZodType
  ? z.input<R['response']>
  : StreamableFile | string | void;

type EndpointDecorator<R extends RouteDefinition> = <
  Handler extends (...parameters: never[]) => EndpointOutput<R> | Promise<EndpointOutput<R>>,
>(
  target: object,
  key: string,
  descriptor: TypedPropertyDescriptor<Handler>,
) => void;

const ROUTE_METADATA = Symbol('Route');

/** Binds a controller method to a route: method, path, access, response schema and OpenAPI. */
export function Endpoint<R extends RouteDefinition>(route: R): EndpointDecorator<R> {
  const hasContent = route.response !== undefined || route.method === 'GET';
  const status = hasContent ? HttpStatus.OK : HttpStatus.NO_CONTENT;
  return applyDecorators(
    SetMetadata(ROUTE_METADATA, route),
    RequestMapping({ path: route.path, method: RequestMethod[route.method] }),
    HttpCode(status),
    SerializeOptions({ schema: route.response && z.compile(route.response) }),
    ...describeRoute(route, status),
  );
}

export function getRoute(context: ExecutionContext): RouteDefinition {
  const handler = context.getHandler();
  const route: RouteDefinition | undefined = Reflect.getMetadata(ROUTE_METADATA, handler);
  if (!route) {
    throw new Error(`${context.getClass().name}.${handler.name} declares no access; add @Endpoint`);
  }
  return route;
}

/** Injects `EndpointInput`, or refuses the request with its first invalid field. */
export const Input = createParamDecorator((_data: unknown, context: ExecutionContext) => {
  const route = getRoute(context);
  const request = context.switchToHttp().getRequest<FastifyRequest>();
  return {
    params: route.params && parseInput(route.params, request.params),
    query: route.query && parseInput(route.query, request.query),
    body: route.body && parseInput(route.body, request.body ?? {}),
  };
});
