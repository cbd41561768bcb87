import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// The apps update from a real socket and real timers, which no act() scope can enclose.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
