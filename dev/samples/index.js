import { createDatabase } from '../../src/stores/persistence/database';
import { readSnapshot } from '../../src/stores/persistence/readSnapshot';
import { createSample } from './createSample';

/** Replaces the content of `storage` with a sample. */
export async function installSample(storage, sampleName, language) {
  const { layout } = await readSnapshot(storage);
  await createDatabase(storage, layout).replaceAll(createSample(sampleName, language, Date.now()));
}
