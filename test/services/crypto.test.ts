import { digestStringAsync, getRandomBytesAsync } from 'expo-crypto';

import { deviceCrypto } from '@/services/crypto';

import { createFakeCrypto } from '../fakes/crypto';

// The package's web implementation of the native module runs on Node's Web Crypto.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () =>
  jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web'),
);
jest.mock('expo-crypto', () => ({
  __esModule: true,
  ...jest.requireActual('expo-crypto'),
  digestStringAsync: jest.fn(),
  getRandomBytesAsync: jest.fn(async (length) => Uint8Array.from({ length }, (_, index) => index)),
}));

const KEY = new Uint8Array(32);
const PLAINTEXT = new Uint8Array(16);

/** Test case 14 of the GCM specification: a zero key, nonce and plaintext block. */
const TEST_VECTOR = {
  nonce: new Uint8Array(12),
  ciphertext: new Uint8Array(
    Buffer.from('cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919', 'hex'),
  ),
};

test('a salt is 16 random bytes as padded hexadecimal text', async () => {
  expect(await deviceCrypto.createSalt()).toBe('000102030405060708090a0b0c0d0e0f');
});

test('random bytes come from the asynchronous generator', async () => {
  await deviceCrypto.createRandomBytes(24);

  expect(getRandomBytesAsync).toHaveBeenCalledWith(24);
});

test('hashes with SHA-256', async () => {
  await deviceCrypto.computeSha256('salt:0125');

  expect(digestStringAsync).toHaveBeenCalledWith('SHA-256', 'salt:0125');
});

describe.each([
  ['the adapter', deviceCrypto],
  ['the fake', createFakeCrypto()],
])('AES-256-GCM of %s', (_name, crypto) => {
  test('decrypts the test vector', async () => {
    expect(await crypto.decryptBytes(TEST_VECTOR, KEY)).toEqual(PLAINTEXT);
  });

  test('decrypts what it encrypted', async () => {
    const encrypted = await crypto.encryptBytes(Uint8Array.of(1, 2, 3), KEY);

    expect(await crypto.decryptBytes(encrypted, KEY)).toEqual(Uint8Array.of(1, 2, 3));
  });

  test('uses a new 12-byte nonce for each call', async () => {
    const first = await crypto.encryptBytes(PLAINTEXT, KEY);
    const second = await crypto.encryptBytes(PLAINTEXT, KEY);

    expect(first.nonce).toHaveLength(12);
    expect(first.nonce).not.toEqual(second.nonce);
  });

  test('returns null for a wrong key', async () => {
    expect(await crypto.decryptBytes(TEST_VECTOR, KEY.with(0, 1))).toBeNull();
  });

  test.each([
    ['an altered ciphertext', { ciphertext: TEST_VECTOR.ciphertext.with(0, 0) }],
    ['a ciphertext shorter than its tag', { ciphertext: TEST_VECTOR.ciphertext.slice(0, 8) }],
    ['an altered nonce', { nonce: TEST_VECTOR.nonce.with(0, 1) }],
  ])('returns null for %s', async (_fault, overrides) => {
    expect(await crypto.decryptBytes({ ...TEST_VECTOR, ...overrides }, KEY)).toBeNull();
  });
});
