import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

import './seedPropertyTests';

setUpTests();

jest.mock('react-native-keyboard-controller', () => {
  // This mock scrolls with the preset's ScrollView, which lacks the view tag that Reanimated reads.
  jest.requireActual('react-native').ScrollView.prototype.getScrollableNode = () => 1;
  return jest.requireActual('react-native-keyboard-controller/jest');
});

// Without measurements FlashList renders every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 393, height: 852 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 393, height: 852 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));
