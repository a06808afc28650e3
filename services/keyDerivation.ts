import { argon2idAsync } from '@noble/hashes/argon2.js';

import type { CryptoService } from './types';

const KEY_BYTE_COUNT = 32;
/** The work between two yields to the screen. On a phone each yield waits for a frame. */
const WORK_SLICE_MS = 50;

export const deriveKey: CryptoService['deriveKey'] = (password, { salt, kdf }, onProgress) =>
  argon2idAsync(password, salt, {
    m: kdf.memoryKiB,
    t: kdf.passCount,
    p: kdf.laneCount,
    dkLen: KEY_BYTE_COUNT,
    asyncTick: WORK_SLICE_MS,
    onProgress,
  });
