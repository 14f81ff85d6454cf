import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Writes one line per request, on completion, where Fastify's default writes two. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, status: reply.statusCode, durationMs: Math.round(reply.elapsedTime) };
    if (error) reply.log.error({ ...fields, err: error }, 'Response failed');
    else reply.log.info(fields, 'Request completed');
  }
}
