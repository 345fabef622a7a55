import { WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { keychain } from '../../test/phone-keychain';
import { deviceVault } from './vault';

test('the token is in the keychain, closed to backups, until she signs out', async () => {
  const vault = deviceVault();
  await vault.write('secret');
  expect(vault.read()).toBe('secret');
  expect([...keychain.values()]).toEqual([
    { value: 'secret', keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY },
  ]);

  await vault.clear();
  expect(vault.read()).toBeNull();
  expect(keychain.size).toBe(0);
});

test('a new install removes the token that the last one left in the keychain', async () => {
  await deviceVault().write('secret');
  // Under Jest each MMKV store opens empty, as it does after a reinstall.
  expect(deviceVault().read()).toBeNull();
  expect(keychain.size).toBe(0);
});
