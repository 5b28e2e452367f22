import { Router } from 'express';

function getBearerToken(request) {
  return request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
}

export function createAccountRoutes({ accountService, sessionTokens }) {
  const router = Router();

  router.delete('/account', async (request, response) => {
    const uid = sessionTokens.verifyToken(getBearerToken(request));
    await accountService.deleteAccount(uid);
    response.status(204).end();
  });

  return router;
}
