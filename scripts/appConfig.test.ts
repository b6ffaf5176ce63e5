import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { describe, expect, test } from 'vitest';

import { APP_RETURN_URL } from '@shared/contract/payments';

import { PACKAGE_ROOT } from '../server/paths';

type ManifestEntry = { $: Record<string, string> };

const UNSET = { GOOGLE_MAPS_ANDROID_KEY: '', GOOGLE_MAPS_IOS_KEY: '', FACEBOOK_APP_ID: '', APP_ID: '' };

async function runNode(args: string[], settings: Record<string, string>) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...UNSET, ...settings };
  return (await promisify(execFile)(process.execPath, args, { cwd: PACKAGE_ROOT, env })).stdout;
}

/** What Expo would write into the native projects. */
async function introspect(settings: Record<string, string>) {
  const config = JSON.parse(
    await runNode(['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'], settings),
  );
  const { ios, android } = config._internal.modResults;
  const { application, 'uses-permission': permissions } = android.manifest.manifest;
  return {
    config,
    plist: ios.infoPlist,
    androidKey: (application[0]['meta-data'] as ManifestEntry[]).find(
      ({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY',
    )?.$['android:value'],
    androidPermissions: (permissions as ManifestEntry[])
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']!.replace('android.permission.', '')),
  };
}

describe.concurrent('the native projects', () => {
  test('take their keys, ID and Facebook scheme from the environment', async () => {
    const { config, plist, androidKey } = await introspect({
      GOOGLE_MAPS_ANDROID_KEY: 'android-key',
      GOOGLE_MAPS_IOS_KEY: ' ios-key\n',
      FACEBOOK_APP_ID: '1234',
      APP_ID: 'example.firm.taxi',
    });
    expect([androidKey, plist.GMSApiKey]).toEqual(['android-key', 'ios-key']);
    expect(config.extra.hasMapsKey).toEqual({ android: true, ios: true });
    expect(config.android.package).toBe('example.firm.taxi');
    expect(plist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([
      APP_RETURN_URL.split(':')[0],
      'fb1234',
      'example.firm.taxi',
    ]);
  });

  test('have no key by default, and ask only for what the app uses', async () => {
    const { config, plist, androidKey, androidPermissions } = await introspect({});
    expect([androidKey, plist.GMSApiKey]).toEqual([undefined, undefined]);
    expect(config.extra.hasMapsKey).toEqual({ android: false, ios: false });

    const reasons = Object.keys(plist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort();
    expect(reasons).toEqual(['NSLocationWhenInUseUsageDescription', 'NSPhotoLibraryUsageDescription']);
    expect(Object.keys(config.locales.es.ios)).toEqual(reasons);
    expect(plist.UIBackgroundModes).toContain('location');
    expect(plist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    expect(androidPermissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });
});

test.concurrent.each([
  ['', ['web', 'development']],
  ['http://192.168.1.5:3000', ['web', 'development']],
  ['https://taxi.example', ['android', 'ios', 'web', 'development']],
])('with the API at "%s", Metro builds for %j', async (address, allowed) => {
  const script = `
    import config from './metro.config.cjs';
    const builds = { android: 'android', ios: 'ios', web: 'web', development: 'ios' };
    for (const [name, platform] of Object.entries(builds)) {
      try {
        await config.transformer.getTransformOptions([], { platform, dev: name === 'development' });
        console.log(name);
      } catch (error) {
        if (!error.message.includes('EXPO_PUBLIC_API_URL')) throw error;
      }
    }`;
  const built = await runNode(['--input-type=module', '--eval', script], { EXPO_PUBLIC_API_URL: address });
  expect(built.trim().split('\n')).toEqual(allowed);
});
