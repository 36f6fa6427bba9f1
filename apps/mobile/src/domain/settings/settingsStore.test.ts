import { createFakeKeyValueStore } from '../../../dev/fakes/createFakeKeyValueStore';
import { createSettingsStore, SETTINGS_KEY } from './settingsStore';

test('sync is on by default', () => {
  expect(createSettingsStore(createFakeKeyValueStore()).getSnapshot().syncOn).toBe(true);
});

test('on-device answers and health sharing are off by default', () => {
  expect(createSettingsStore(createFakeKeyValueStore()).getSnapshot()).toMatchObject({
    onDeviceAnswers: false,
    healthBrushing: false,
    healthSugar: false,
  });
});

test('an update keeps the other stored settings', () => {
  const keyValueStore = createFakeKeyValueStore();
  createSettingsStore(keyValueStore).update({ dayStartHour: 3 });

  createSettingsStore(keyValueStore).update({ colorScheme: 'dark' });

  expect(createSettingsStore(keyValueStore).getSnapshot()).toMatchObject({
    dayStartHour: 3,
    colorScheme: 'dark',
  });
});

test.each(['{"syncOn":', '{"dayStartHour":9}', '[]'])(
  'invalid stored settings %s throw instead of becoming defaults',
  (json) => {
    const keyValueStore = createFakeKeyValueStore();
    keyValueStore.setString(SETTINGS_KEY, json);

    expect(() => createSettingsStore(keyValueStore)).toThrow('key=settings');
  },
);
