import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';

// The preset's AppState and Linking mocks keep no listeners.
Linking.addEventListener.mockImplementation((type, listener) =>
  DeviceEventEmitter.addListener(type, listener),
);
AppState.addEventListener.mockImplementation((type, listener) =>
  DeviceEventEmitter.addListener(`appState:${type}`, listener),
);

export function changeAppState(appState) {
  return act(async () => DeviceEventEmitter.emit('appState:change', appState));
}

export function openLink(url) {
  return act(async () => DeviceEventEmitter.emit('url', { url }));
}

export function pressAndroidBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
