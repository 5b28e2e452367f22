import { Router } from 'express';

export function createHealthRoutes({ scanService }) {
  const router = Router();

  // The app calls this before a scan, and scans need no database, so its state is not checked.
  router.get('/health', (request, response) => {
    scanService.assertReady();
    response.json({ status: 'ok' });
  });

  return router;
}
