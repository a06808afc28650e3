import { createDecipheriv } from 'node:crypto';

import { argon2id } from '@noble/hashes/argon2.js';
import * as fc from 'fast-check';

import {
  MAX_PICKED_FILE_SIZE_BYTES,
  parseProtectedBackup,
} from '@/domain/transfer/backup/protectedBackup';
import { MAX_FILE_SIZE_BYTES } from '@/domain/transfer/parseDiaryFile';
import { deriveKey } from '@/services/keyDerivation';
import { decryptBackup, encryptBackup } from '@/usecases/backupPassword';
import { exportBackup } from '@/usecases/diaryTransfer';

import { createFakeCrypto } from '../fakes/crypto';
import { createDiaryDatabase, importFile, readSortedDiary } from '../support/diaryDatabase';
import { NOW, readFixture } from '../support/diaryFiles';
import { buildDayRecord } from '../support/factories';
import { VERSION_2_DIARY } from '../support/fixtureDiary';

const FIXTURE_PASSWORD = 'cr\u00e8me br\u00fbl\u00e9e';
const crypto = createFakeCrypto();

function buildRequest(password: string) {
  return { password, onProgress: jest.fn() };
}

function readEnvelope() {
  return JSON.parse(readFixture('protected-backup-v1.json'));
}

async function createProtectedText(diary, password: string) {
  const database = await createDiaryDatabase(diary);
  const { content } = await database.runQuery((repos) => exportBackup(repos, NOW));
  return encryptBackup(crypto, content, buildRequest(password));
}

function assertForProtectedBackups(assertBackup) {
  const property = fc.asyncProperty(
    fc.string({ unit: 'grapheme', minLength: 12, maxLength: 40 }),
    fc.string({ unit: 'grapheme', minLength: 8 }),
    async (note, password) => {
      const diary = { ...VERSION_2_DIARY, dayRecords: [buildDayRecord('2027-01-06', { note })] };
      await assertBackup({
        diary,
        note,
        password,
        text: await createProtectedText(diary, password),
      });
    },
  );
  return fc.assert(property, { seed: 13, numRuns: 25 });
}

test('a protected backup restores every record', () =>
  assertForProtectedBackups(async ({ diary, password, text }) => {
    const database = await createDiaryDatabase();

    const bytes = await decryptBackup(
      crypto,
      parseProtectedBackup(JSON.parse(text)),
      buildRequest(password),
    );
    await importFile(database, Buffer.from(bytes).toString());

    expect(await readSortedDiary(database)).toEqual(diary);
  }));

test('a protected backup holds no text of a note', () =>
  assertForProtectedBackups(({ note, text }) => {
    const readableText = text + Buffer.from(JSON.parse(text).ciphertext, 'base64').toString();

    expect([note, 'pebbles'].filter((secret) => readableText.includes(secret))).toEqual([]);
  }));

test('the fixture decrypts with node:crypto as the format is documented', () => {
  const { kdf, salt, nonce, ciphertext } = readEnvelope();
  const key = argon2id(FIXTURE_PASSWORD, Buffer.from(salt, 'base64'), {
    m: kdf.memoryKiB,
    t: kdf.passCount,
    p: kdf.laneCount,
    dkLen: 32,
  });
  const bytes = Buffer.from(ciphertext, 'base64');
  const decipher = createDecipheriv('aes-256-gcm', key, Buffer.from(nonce, 'base64'));
  decipher.setAuthTag(bytes.subarray(-16));

  const plaintext = Buffer.concat([decipher.update(bytes.subarray(0, -16)), decipher.final()]);

  expect(plaintext.toString()).toBe(readFixture('backup-v2.json'));
});

test('the fixture opens with its password typed in decomposed form', async () => {
  const bytes = await decryptBackup(
    { ...crypto, deriveKey },
    parseProtectedBackup(readEnvelope()),
    buildRequest(FIXTURE_PASSWORD.normalize('NFD')),
  );

  expect(Buffer.from(bytes).toString()).toBe(readFixture('backup-v2.json'));
});

test('a wrong password fails to decrypt', async () => {
  const backup = parseProtectedBackup(
    JSON.parse(await createProtectedText(VERSION_2_DIARY, 'correct horse')),
  );

  expect(await decryptBackup(crypto, backup, buildRequest('wrong horse'))).toBeNull();
});

test.each(['salt', 'nonce', 'ciphertext'])(
  'a backup with an altered %s fails to decrypt',
  async (field) => {
    const backup = parseProtectedBackup(
      JSON.parse(await createProtectedText(VERSION_2_DIARY, 'correct horse')),
    );

    backup[field][0] ^= 1;

    expect(await decryptBackup(crypto, backup, buildRequest('correct horse'))).toBeNull();
  },
);

test.each([{ memoryKiB: 19_457 }, { passCount: 3 }, { laneCount: 2 }, { name: 'argon2d' }])(
  'an envelope with %j is refused',
  (overrides) => {
    const envelope = readEnvelope();

    expect(() =>
      parseProtectedBackup({ ...envelope, kdf: { ...envelope.kdf, ...overrides } }),
    ).toThrow('damaged or was altered');
  },
);

test('an envelope of a higher version asks for an update', () => {
  expect(() => parseProtectedBackup({ ...readEnvelope(), version: 2 })).toThrow(
    'made by a newer Fennel',
  );
});

test('the envelope of the largest backup is within the limit of a picked file', async () => {
  const text = await encryptBackup(
    crypto,
    'a'.repeat(MAX_FILE_SIZE_BYTES),
    buildRequest('correct horse'),
  );

  expect(text.length).toBeLessThanOrEqual(MAX_PICKED_FILE_SIZE_BYTES);
});
