import { randomUUID } from 'expo-crypto';

import type { CryptoService } from './types';

export const deviceCrypto: CryptoService = {
  createUuid: () => randomUUID(),
};
