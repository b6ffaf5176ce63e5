import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { accountsApi } from '@shared/contract/accounts';
import { RULES } from '@shared/rules';

import { callerAt, refusalOf } from '../../../demo/testing/actors';
import { sharedServer } from '../../../demo/testing/sharedServer';

const server = sharedServer();

describe('the profile', () => {
  it.each(['李明', 'اسم تجريبي', "O'Test <b>", '𠮷'.repeat(50)])('takes the name %s', async (name) => {
    const passenger = await server.addPassenger(` ${name} `);
    expect(await passenger.call(accountsApi.getProfile, {})).toMatchObject({ name });
  });

  it.each([{ name: ' A ' }, { name: 'x'.repeat(51) }, { name: 'a\0b' }, { email: 'nope@' }])(
    'refuses %j',
    async (body) => {
      const passenger = await server.addPassenger();
      const [field] = Object.keys(body);
      expect(await refusalOf(passenger.call(accountsApi.updateProfile, { body }))).toMatchObject({
        status: 400,
        field,
      });
    },
  );

  it('changes only what is sent, and never the phone', async () => {
    const { call, phone } = await server.addPassenger();
    const body = {
      email: ' Test@Example.com ',
      defaultPayment: 'card',
      pushToken: 'p',
      phone: '+12025550100',
    } as const;
    expect(await call(accountsApi.updateProfile, { body })).toMatchObject({
      ...body,
      email: 'test@example.com',
      phone,
    });
    expect(await call(accountsApi.updateProfile, { body: { email: '' } })).toMatchObject({
      name: 'Test Passenger',
      email: null,
      defaultPayment: 'card',
    });
  });
});

it('revokes one token at sign-out, and forgets where to push', async () => {
  const { call, phone } = await server.addPassenger();
  await call(accountsApi.updateProfile, { body: { pushToken: 'device' } });
  await server.nobody.call(accountsApi.requestCode, { body: { phone } });
  const { token } = await server.nobody.call(accountsApi.verifyCode, { body: { phone, code: '123456' } });

  await call(accountsApi.signOut, {});
  expect(await refusalOf(call(accountsApi.getProfile, {}))).toMatchObject({ status: 401 });
  expect(await callerAt(server.url, token).call(accountsApi.getProfile, {})).toMatchObject({ phone, pushToken: null });
});

describe('a photo', () => {
  const plain = (width: number, height: number, background: string) =>
    sharp({ create: { width, height, channels: 3, background } });
  const asUpload = (bytes: Uint8Array) => ({ upload: new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }) });

  it('is turned upright, shrunk and stripped of its location', async () => {
    const blackOnTheLeft = await plain(1200, 1200, 'white')
      .composite([{ input: await plain(600, 1200, 'black').png().toBuffer(), left: 0, top: 0 }])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '34/1 54/1 0/1' } })
      .jpeg()
      .toBuffer();
    const { photoUrl } = await (await server.addPassenger()).call(accountsApi.setPhoto, asUpload(blackOnTheLeft));

    const served = sharp(await (await fetch(server.url + photoUrl)).arrayBuffer());
    const { format, width, height, exif } = await served.metadata();
    expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 512, height: 512, exif: undefined });
    const pixels = await served.greyscale().raw().toBuffer();
    expect({ topRight: pixels[511], bottomLeft: pixels[511 * 512] }).toEqual({ topRight: 0, bottomLeft: 255 });
  });

  it('leaves its address when replaced or removed', async () => {
    const { call } = await server.addPassenger();
    const first = await call(accountsApi.setPhoto, asUpload(await plain(9, 9, 'red').png().toBuffer()));
    const second = await call(accountsApi.setPhoto, asUpload(await plain(9, 9, 'blue').webp().toBuffer()));
    const statuses = () =>
      Promise.all([first, second].map(async (user) => (await fetch(server.url + user.photoUrl)).status));

    expect(await statuses()).toEqual([404, 200]);
    expect(await call(accountsApi.removePhoto, {})).toMatchObject({ photoUrl: null });
    expect(await statuses()).toEqual([404, 404]);
  });

  it('is refused if it is no photo or too large, and the old one stays', async () => {
    const { call } = await server.addPassenger();
    const jpeg = await plain(400, 400, 'red').jpeg().toBuffer();
    const { photoUrl } = await call(accountsApi.setPhoto, asUpload(jpeg));
    const vast = Buffer.from(jpeg);
    // The frame header's height and width.
    vast.fill(0x7f, jpeg.indexOf('ffc0', 0, 'hex') + 5, jpeg.indexOf('ffc0', 0, 'hex') + 9);
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

    for (const bytes of [Buffer.alloc(0), svg, jpeg.subarray(0, 400), vast]) {
      expect(await refusalOf(call(accountsApi.setPhoto, asUpload(bytes)))).toMatchObject({ code: 'bad_photo' });
    }
    const heavy = asUpload(Buffer.alloc(RULES.maxPhotoBytes + 1));
    expect(await refusalOf(call(accountsApi.setPhoto, heavy))).toMatchObject({ status: 413 });
    expect(await call(accountsApi.getProfile, {})).toMatchObject({ photoUrl });
  });
});
