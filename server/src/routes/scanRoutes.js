import { Router } from 'express';

import { getClientAddress } from '../lib/clientAddress.js';
import { createImageUpload } from '../middleware/imageUpload.js';
import { validateImage } from '../validations/image.js';

export function createScanRoutes({ scanQuota, scanService }, { maxConcurrentUploads }) {
  const router = Router();
  const receiveImage = createImageUpload({ maxConcurrentUploads });

  async function enforceScanQuota(request, response, next) {
    await scanQuota.consumeScan(getClientAddress(request));
    next();
  }

  router.post('/ocr/payslip', enforceScanQuota, receiveImage, async (request, response) => {
    await validateImage(request.file.buffer);
    response.json(await scanService.scanPayslip(request.file.buffer));
  });

  return router;
}
