import { existsSync } from 'node:fs';

import Joi from 'joi';
import { isSupportedCountry } from 'libphonenumber-js/mobile';

const ENV_FILE_URL = new URL('../../.env', import.meta.url);

// Shorter than the app's 30 s scan timeout, so that the app receives the server's error.
const RECOGNITION_TIMEOUT_MS = 25_000;

export class ConfigError extends Error {
  name = 'ConfigError';
}

function splitList(text) {
  return text.split(',').map(item => item.trim());
}

// These validators never quote a URL, because it may contain a password.
function validateDatabaseUrl(url, helpers) {
  const isValid = /^postgres(ql)?:\/\//.test(url) && URL.canParse(url);
  return isValid ? url : helpers.message('{#label} must be a postgres:// URL');
}

function validateGatewayUrl(url, helpers) {
  if (!/^https?:\/\//.test(url) || !URL.canParse(url)) {
    return helpers.message('{#label} must be an http:// or https:// URL');
  }
  const { username, password } = new URL(url);
  return username || password
    ? helpers.message('{#label} must not contain credentials; set SMS_GATEWAY_AUTHORIZATION')
    : url;
}

function parseCountryList(text, helpers) {
  const countries = splitList(text.toUpperCase());
  return countries.every(country => isSupportedCountry(country))
    ? countries
    : helpers.message('{#label} must be comma-separated ISO 3166-1 codes, such as JP,US');
}

/** Returns a value for Express's `trust proxy` setting: a hop count or a list of subnets. */
function parseTrustProxy(text, helpers) {
  if (/^\d+$/.test(text)) {
    return Number(text);
  }
  // Express's own `true` trusts every hop, which lets a client choose its address.
  if (text === 'true' || text === 'false') {
    return text === 'true' ? 1 : 0;
  }
  const subnets = splitList(text);
  return Joi.array().items(Joi.string().ip()).validate(subnets).error
    ? helpers.message('{#label} must be a proxy count or comma-separated IP addresses or subnets')
    : subnets;
}

const textSetting = Joi.string().trim().empty('');
const countSetting = Joi.number().integer().min(1).empty('');

const environmentSchema = Joi.object({
  HOST: textSetting.hostname(),
  PORT: Joi.number().port().empty('').default(4000),
  LOG_LEVEL: textSetting.valid('info', 'warn', 'error').default('info'),
  DATABASE_URL: textSetting.custom(validateDatabaseUrl).required(),
  APP_SECRET: textSetting.min(32).required(),
  TRUST_PROXY: textSetting.custom(parseTrustProxy).default(0),
  OCR_SCANS_PER_HOUR: countSetting.default(60),
  OCR_WORKERS: countSetting.default(1),
  OCR_QUEUE_LENGTH: countSetting.default(8),
  SMS_COUNTRIES: textSetting.custom(parseCountryList).default(['JP']),
  SMS_DAILY_CAP: countSetting.default(1000),
  SMS_GATEWAY_URL: textSetting.custom(validateGatewayUrl),
  SMS_GATEWAY_AUTHORIZATION: textSetting,
  SMS_GATEWAY_TIMEOUT_MS: countSetting.default(5000),
}).prefs({ abortEarly: false, stripUnknown: true, errors: { wrap: { label: false } } });

/** Builds the configuration from `environment`. Throws a ConfigError naming every invalid variable. */
export function parseConfig(environment) {
  const { error, value: settings } = environmentSchema.validate({ ...environment });
  if (error) {
    throw new ConfigError(`Invalid environment: ${error.message}`);
  }
  return {
    host: settings.HOST,
    port: settings.PORT,
    logLevel: settings.LOG_LEVEL,
    databaseUrl: settings.DATABASE_URL,
    databaseTimeoutMs: 2000,
    cleanupIntervalMs: 60_000,
    appSecret: settings.APP_SECRET,
    trustProxy: settings.TRUST_PROXY,
    scansPerHour: settings.OCR_SCANS_PER_HOUR,
    scanCounterTimeoutMs: 400,
    maxConcurrentUploads: 32,
    recognizer: {
      workerCount: settings.OCR_WORKERS,
      maxQueueLength: settings.OCR_QUEUE_LENGTH,
      timeoutMs: RECOGNITION_TIMEOUT_MS,
    },
    smsCountries: settings.SMS_COUNTRIES,
    smsLimits: {
      perNumberPerMinute: 1,
      perNumberPerDay: 5,
      perAddressPerHour: 20,
      totalPerDay: settings.SMS_DAILY_CAP,
    },
    smsGateway: settings.SMS_GATEWAY_URL
      ? {
          url: settings.SMS_GATEWAY_URL,
          authorization: settings.SMS_GATEWAY_AUTHORIZATION,
          timeoutMs: settings.SMS_GATEWAY_TIMEOUT_MS,
        }
      : null,
  };
}

/** Reads the process environment, with server/.env supplying the variables that are not set. */
export function loadConfig() {
  if (existsSync(ENV_FILE_URL)) {
    process.loadEnvFile(ENV_FILE_URL);
  }
  return parseConfig(process.env);
}
