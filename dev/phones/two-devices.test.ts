import { expect, test } from 'vitest';
import { phoneOf } from './test/phone.ts';
import { realServer, teamOn } from './test/team.ts';

const connect = realServer();

test.each([
  ['the device that marked it', 'adopted'],
  ['their other device', 'passedOver'],
])(
  'after an adoption with nobody named, someone added offline on %s is %s',
  async (where, outcome) => {
    const {
      server,
      phones: [phone],
    } = await teamOn(connect, 1);
    const dogId = await phone.takeIn({ name: 'Biscuit' });
    await phone.sync();
    const tablet = await phoneOf(server);
    await tablet.sync();

    for (const device of [phone, tablet]) device.conditions.offline = true;
    await phone.edit('markAdopted', dogId, { adopterId: null });
    await (where === 'their other device' ? tablet : phone).edit('addAdopter', dogId, {
      name: 'Bob',
    });
    for (const device of [phone, tablet]) {
      device.conditions.offline = false;
      await device.sync();
    }
    expect(await server.call('listAdopters', { dogId })).toMatchObject([{ name: 'Bob', outcome }]);
  },
);
