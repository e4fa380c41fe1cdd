import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const changeListeners = new Set();

/** React Native's own mock of AppState never calls its listeners. */
export function resetAppState() {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    if (eventName === 'change') changeListeners.add(listener);
    return { remove: () => changeListeners.delete(listener) };
  });
}

/** Moves the rendered app to `background`, `inactive` or `active`. */
export function setAppState(appState) {
  AppState.currentState = appState;
  act(() => [...changeListeners].forEach((listener) => listener(appState)));
}
