import 'react-native-gesture-handler/jestSetup';

// These look for their native code as soon as they are imported.
jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: 'DateTimePicker' }));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
