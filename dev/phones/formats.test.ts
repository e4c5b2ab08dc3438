import { readFileSync } from 'node:fs';
import { STORAGE_FORMAT } from '@dogear/client';
import { heartwormAlerts } from '@dogear/domain';
import { range } from 'es-toolkit/math';
import { expect, test } from 'vitest';
import { createFakeBackend } from '../fake/index.ts';
import { memoryStorage, phoneOf } from './test/phone.ts';

test.each(range(1, STORAGE_FORMAT + 1))(
  "a phone's storage of format %i opens whole",
  async (format) => {
    const path = new URL(`fixtures/format-${format}.json`, import.meta.url);
    const { member, stored, shown, files } = JSON.parse(readFileSync(path, 'utf8'));
    const noServer = createFakeBackend().connect({ token: () => null });
    const phone = await phoneOf(noServer, { storage: memoryStorage(stored), member });

    expect(phone.state()).toMatchObject(shown);
    for (const file of files) expect(await phone.fileOf(file.dog.id)).toMatchObject(file);
    expect(phone.state().drafts).toMatchObject([{ step: 3, answers: { microchip: '12345' } }]);
    expect(heartwormAlerts(phone.state().dogs, '2027-01-07')).toContainEqual(
      expect.objectContaining({ dogName: 'Zoé', task: 'positive' }),
    );
  },
);
