import { type Language, selectLanguage } from '@domivo/domain';
import type { FastifyRequest } from 'fastify';

export function getRequestLanguage(request: FastifyRequest): Language {
  return selectLanguage(request.headers['accept-language']?.split(',') ?? []);
}
