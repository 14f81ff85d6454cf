import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';

import { TEMPLATES_DIRECTORY } from '../paths';

const pageRenderer = new Eta({ views: TEMPLATES_DIRECTORY, cache: true });

/** Renders `templates/<templateName>.eta`. Pages are reached by secret links, so they are never cached. */
export function sendPage(reply: FastifyReply, templateName: string, data: object = {}): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(pageRenderer.render(templateName, data));
}
