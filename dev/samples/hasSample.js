import { MANIFEST_KEY } from '../../src/stores/persistence/format';
import { FIRST_GENERATION } from '../../src/stores/persistence/readSnapshot';

/** Whether installSample has finished on `storage`, which starts a new generation. */
export async function hasSample(storage) {
  const { [MANIFEST_KEY]: manifest } = await storage.getMany([MANIFEST_KEY]);
  return JSON.parse(manifest)?.generation > FIRST_GENERATION;
}
