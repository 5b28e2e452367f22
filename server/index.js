import { ConfigError, loadConfig } from './src/config/env.js';
import { createLogger } from './src/lib/logger.js';
import { createPayslipRecognizer } from './src/ocr/index.js';
import { createGatewaySmsSender } from './src/services/gatewaySmsSender.js';
import { closeOnSignals, startServer } from './src/startServer.js';

try {
  const config = loadConfig();
  const logger = createLogger({ level: config.logLevel });
  const server = await startServer({
    config,
    logger,
    recognizer: createPayslipRecognizer({ ...config.recognizer, logger }),
    smsSender: config.smsGateway && createGatewaySmsSender(config.smsGateway),
  });
  closeOnSignals(server, logger);
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
