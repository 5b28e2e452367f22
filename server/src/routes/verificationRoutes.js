import { Router } from 'express';

import { getClientAddress } from '../lib/clientAddress.js';
import { parseJsonBody } from '../middleware/jsonBody.js';
import { SMS_LANGUAGES } from '../services/smsText.js';
import { parseCodeAttempt, parseCodeRequest } from '../validations/verification.js';

export function createVerificationRoutes({ verificationService, sessionTokens }, { smsCountries }) {
  const router = Router();

  router.post('/auth/sms/request', parseJsonBody, async (request, response) => {
    const { phone } = parseCodeRequest(request.body, smsCountries);
    const address = getClientAddress(request);
    const language = request.acceptsLanguages(SMS_LANGUAGES) || 'en';
    response.json(await verificationService.sendCode({ phone, address, language }));
  });

  router.post('/auth/sms/verify', parseJsonBody, async (request, response) => {
    const uid = await verificationService.verifyCode(parseCodeAttempt(request.body, smsCountries));
    response.json({ uid, token: sessionTokens.signToken(uid) });
  });

  return router;
}
