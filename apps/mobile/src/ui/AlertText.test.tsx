import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { AlertText } from './AlertText';

test('announces its message to a screen reader', () => {
  render(<AlertText message="Enter the project" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter the project');
});
