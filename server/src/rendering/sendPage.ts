import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';

import { TEMPLATES_DIRECTORY } from '../paths';

const pageRenderer = new Eta({ views: TEMPLATES_DIRECTORY, cache: true });

/** Renders `templates/<templateName>.eta`. */
export function renderPage(templateName: string, data: object): string {
  return pageRenderer.render(templateName, data);
}

export function sendHtml(reply: FastifyReply, html: string | Buffer): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(html);
}

export function sendPage(reply: FastifyReply, templateName: string, data: object = {}): FastifyReply {
  return sendHtml(reply, renderPage(templateName, data));
}
