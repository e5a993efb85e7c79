import type { PlatformServices } from '../platform/types';
import { Cache } from './cache/Cache';
import { Vocabulary } from './cache/Vocabulary';

/** What sagas and thunks work with. Each store has its own. */
export interface AppServices {
  platform: PlatformServices;
  cache: Cache;
  vocabulary: Vocabulary;
}

export function createAppServices(platform: PlatformServices): AppServices {
  const cache = new Cache(platform.database);
  return { platform, cache, vocabulary: new Vocabulary(cache) };
}
