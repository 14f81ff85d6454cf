import { postcodeLocationSchema, postcodeRequestSchema } from '@tickover/contracts/postcodes';

import type { ServerContext } from '../../context';
import type { App } from '../../http/types';
import { getPostcodeLocation } from './service';

export function registerPostcodeRoutes(app: App, context: ServerContext): void {
  app.get(
    '/v1/postcodes/:postcode',
    { schema: { params: postcodeRequestSchema, response: { 200: postcodeLocationSchema } } },
    ({ params }) => getPostcodeLocation(context.database, params.postcode),
  );
}
