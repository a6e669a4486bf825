import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Returns an IPv4 address whole, and the /64 prefix of an IPv6 address, which one host controls. */
export function getNetworkKey(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return 'unknown';
  const address = ipaddr.process(ipAddress);
  return 'parts' in address ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Injects the rate limit subject for the client's address. */
export const ClientNetwork = createParamDecorator((_data: unknown, context: ExecutionContext) =>
  getNetworkKey(context.switchToHttp().getRequest<FastifyRequest>().ip),
);
