import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

// react-native-modal uses a deprecated API, and React Native says so with a full stack trace in every test file.
const { warn } = console;
console.warn = (...messages) => {
  if (!String(messages[0]).startsWith('InteractionManager has been deprecated')) {
    warn(...messages);
  }
};
