import { execFileSync } from 'node:child_process';

let ios;
let android;

// Introspection runs the config plugins, so these are the values that reach the native projects.
beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }, stdio: 'pipe' },
  );
  ({ ios, android } = JSON.parse(output)._internal.modResults);
});

describe('Android', () => {
  function getPermissionNames({ isBlocked }) {
    return android.manifest.manifest['uses-permission']
      .filter((permission) => (permission.$['tools:node'] === 'remove') === isBlocked)
      .map((permission) => permission.$['android:name'].split('.').at(-1))
      .sort();
  }

  it('requests only the network, audio settings and vibration', () => {
    expect(getPermissionNames({ isBlocked: false })).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
  });

  it.each(['AD_ID', 'RECORD_AUDIO', 'USE_BIOMETRIC', 'USE_FINGERPRINT'])(
    'stops libraries from adding %s',
    (name) => {
      expect(getPermissionNames({ isBlocked: true })).toContain(name);
    },
  );

  it('allows device backups, with no rules that exclude the database', () => {
    const attributes = android.manifest.manifest.application[0].$;

    expect(attributes['android:allowBackup']).toBe('true');
    expect(attributes).not.toHaveProperty('android:fullBackupContent');
    expect(attributes).not.toHaveProperty('android:dataExtractionRules');
  });

  it('raises the storage limit to 256 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });
});

describe('iOS', () => {
  it('has no permission string, such as for the microphone or Face ID', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual(
      [],
    );
  });

  it('has no background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('includes progress in device backups', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });
});
