import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';

// The preset's AppState mock keeps no listeners.
AppState.addEventListener.mockImplementation((type, listener) =>
  DeviceEventEmitter.addListener(`appState:${type}`, listener),
);

export function changeAppState(appState) {
  return act(async () => DeviceEventEmitter.emit('appState:change', appState));
}

export function pressAndroidBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
