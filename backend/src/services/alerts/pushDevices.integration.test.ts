import { describe, expect, it } from 'vitest';
import { createTestServices } from '../../../test/createTestServices';
import { storeUser } from '../../../test/fixtures';
import { registerPushDevice, unregisterPushDevice } from './pushDevices';

const DEVICE = { platform: 'ios', token: 'ab12' };

const getPushToken = async ({ firestore }, userId) => (await firestore.doc(`users/${userId}`).get()).get('pushToken');

describe('registerPushDevice', () => {
  it('moves a token from the previous account of the phone', async () => {
    const services = createTestServices();
    await storeUser(services, { id: 'ada', pushToken: 'ab12', pushPlatform: 'ios' });
    await storeUser(services, { id: 'bob' });
    await registerPushDevice(services, 'bob', DEVICE);
    expect([await getPushToken(services, 'ada'), await getPushToken(services, 'bob')]).toEqual([null, 'ab12']);
  });

  it('refuses a deleted user', async () => {
    await expect(registerPushDevice(createTestServices(), 'ada', DEVICE)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});

describe('unregisterPushDevice', () => {
  it.each([
    { name: 'removes the given token', token: 'ab12', expected: null },
    { name: 'keeps the token of another device', token: 'cd34', expected: 'ab12' },
  ])('$name', async ({ token, expected }) => {
    const services = createTestServices();
    await storeUser(services, { id: 'ada', pushToken: 'ab12', pushPlatform: 'ios' });
    await unregisterPushDevice(services, { userId: 'ada', token });
    expect(await getPushToken(services, 'ada')).toBe(expected);
  });
});
