import { createDatabase } from '../../src/stores/persistence/database';
import { MANIFEST_KEY } from '../../src/stores/persistence/format';
import { FIRST_GENERATION, readSnapshot } from '../../src/stores/persistence/readSnapshot';

/** Fills `storage` with a sample, once. Later loads read it as a real launch does. */
export async function installSample(storage, sampleName, language) {
  const { [MANIFEST_KEY]: manifest } = await storage.getMany([MANIFEST_KEY]);
  if (JSON.parse(manifest)?.generation > FIRST_GENERATION) return;

  const { createSample } = await import('./createSample');
  const { layout } = await readSnapshot(storage);
  await createDatabase(storage, layout).replaceAll(createSample(sampleName, language, Date.now()));
}
