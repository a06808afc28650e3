import { digestStringAsync, getRandomBytesAsync } from 'expo-crypto';

import { deviceCrypto } from '@/services/crypto';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: jest.fn(),
  getRandomBytesAsync: jest.fn(),
}));

test('a salt is 16 random bytes as padded hexadecimal text', async () => {
  getRandomBytesAsync.mockImplementation(async (length) =>
    Uint8Array.from({ length }, (_, index) => index),
  );

  expect(await deviceCrypto.createSalt()).toBe('000102030405060708090a0b0c0d0e0f');
});

test('hashes with SHA-256', async () => {
  await deviceCrypto.computeSha256('salt:0125');

  expect(digestStringAsync).toHaveBeenCalledWith('SHA-256', 'salt:0125');
});
