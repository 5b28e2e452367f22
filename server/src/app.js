import express from 'express';
import helmet from 'helmet';

import { createErrorResponder, rejectUnknownRoute } from './middleware/errorResponse.js';
import { assignRequestId, createRequestLog } from './middleware/requestLog.js';
import { createAccountRoutes } from './routes/accountRoutes.js';
import { createHealthRoutes } from './routes/healthRoutes.js';
import { createScanRoutes } from './routes/scanRoutes.js';
import { createVerificationRoutes } from './routes/verificationRoutes.js';
import { createServices } from './services/index.js';

function disableCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

export function createApp({ config, database, logger, recognizer, smsSender }) {
  const services = createServices({ config, database, logger, recognizer, smsSender });
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.set('etag', false);

  app.use(assignRequestId, createRequestLog(logger), helmet(), disableCaching);
  app.use(createHealthRoutes(services));
  app.use(createScanRoutes(services, config));
  app.use(createVerificationRoutes(services, config));
  app.use(createAccountRoutes(services));
  app.use(rejectUnknownRoute, createErrorResponder(logger));

  return app;
}
