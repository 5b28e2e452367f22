import { createPayslipEngine } from './engine.js';
import { serveTasks } from './pool/serveTasks.js';

await serveTasks(async () => {
  const engine = await createPayslipEngine();
  return engine.scanPayslip;
});
