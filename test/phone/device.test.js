import NetInfo from '@react-native-community/netinfo';
import { File, Paths } from 'expo-file-system';
import { Share } from 'react-native';
import { device } from '../../src/device';
import { readLocale } from '../../src/device/locale';
import { shareText } from '../../src/device/sharing';
import { nativeState, setAppState, setConnected } from '../support/phone/nativeModules';

const { appState, files, network, tokenStore } = device;

describe('appState', () => {
  /** Returns the values that a listener receives while the app goes through `states`. */
  function recordTransitions(states) {
    const values = [];
    const unsubscribe = appState.watch((isActive) => values.push(isActive));
    states.forEach(setAppState);
    unsubscribe();
    return values;
  }

  test('reports moving to the background and back', () => {
    expect(recordTransitions(['inactive', 'background', 'active'])).toEqual([false, true]);
  });

  test('ignores the iOS "inactive" state', () => {
    expect(recordTransitions(['inactive', 'active'])).toEqual([]);
  });
});

describe('network', () => {
  test('disables reachability polling', () => {
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  test('skips the initial null connection state', () => {
    const listener = jest.fn();
    network.watch(listener);
    [null, false, true].forEach(setConnected);
    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

describe('tokenStore', () => {
  beforeEach(() => tokenStore.write('secret'));

  test('reads the written token', async () => {
    expect(await tokenStore.read()).toBe('secret');
  });

  test('writes with AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY', () => {
    expect([...nativeState.secureStore.values()]).toEqual([
      { value: 'secret', keychainAccessible: 'afterFirstUnlockThisDeviceOnly' },
    ]);
  });

  test('reads null after clear', async () => {
    await tokenStore.clear();
    expect(await tokenStore.read()).toBeNull();
  });
});

describe('files', () => {
  test('share passes a JSON file to the share sheet', async () => {
    await files.share('backup.json', '{"name":"Zoë"}');
    const [{ uri, mimeType }] = nativeState.sharedFiles;
    expect(mimeType).toBe('application/json');
    expect(await new File(uri).text()).toBe('{"name":"Zoë"}');
  });

  test('share deletes the previous export', async () => {
    await files.share('monday.json', '{}');
    await files.share('tuesday.json', '{}');
    expect(nativeState.sharedFiles.map(({ uri }) => new File(uri).exists)).toEqual([false, true]);
  });

  test('clear deletes the last export', async () => {
    await files.share('backup.json', '{}');
    await files.clear();
    expect(new File(nativeState.sharedFiles[0].uri).exists).toBe(false);
  });

  function pickFile(text) {
    const cachedCopy = new File(Paths.cache, 'copy.json');
    cachedCopy.write(text);
    nativeState.pickerResult = { canceled: false, assets: [{ uri: cachedCopy.uri }] };
    return files.pick();
  }

  test('pick returns the latest selection', async () => {
    await pickFile('{"first":true}');
    const file = await pickFile('{"name":"Zoë"}');
    expect(await file.text()).toBe('{"name":"Zoë"}');
  });

  test('clear leaves no copy of a picked file', async () => {
    const file = await pickFile('{}');
    await files.clear();
    expect(file.exists).toBe(false);
    expect(new File(nativeState.pickerResult.assets[0].uri).exists).toBe(false);
  });

  test('pick returns null when cancelled', async () => {
    expect(await files.pick()).toBeNull();
  });
});

test('shareText passes the text as the share sheet’s message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await shareText('ABCD-2345');
  expect(share).toHaveBeenCalledWith({ message: 'ABCD-2345' });
});

test('readLocale returns the language tag, clock format and currency', () => {
  expect(readLocale()).toEqual({ tag: 'en-US', uses24HourClock: true, currency: 'USD' });
});
