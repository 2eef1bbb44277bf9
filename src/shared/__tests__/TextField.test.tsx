import {render} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {TextField} from '../components/TextField';

it('announces its error to VoiceOver', () => {
  render(<TextField label="6-digit code" error="Code incorrect" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Code incorrect');
});
