import { act } from '@testing-library/react-native';
import { AppState, BackHandler, type AppStateStatus } from 'react-native';

function listeners<Listener>() {
  const all = new Set<Listener>();
  function addEventListener(_: string, listener: Listener) {
    all.add(listener);
    return { remove: () => void all.delete(listener) };
  }
  return { all, addEventListener };
}

const stateChange = listeners<(state: AppStateStatus) => void>();
const backPress = listeners<() => boolean | null | undefined>();

Object.assign(AppState, { currentState: 'active', addEventListener: stateChange.addEventListener });
Object.assign(BackHandler, { addEventListener: backPress.addEventListener });

/** Sends the app to the background, or brings it back. */
export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(() => stateChange.all.forEach((listener) => listener(state)));
}

/** Android's back button: the newest listener that takes the press ends it. */
export async function pressSystemBack() {
  await act(() => void [...backPress.all].reverse().some((listener) => listener()));
}
