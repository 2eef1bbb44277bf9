import type {ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';

interface PasswordVisibilityButtonProps {
  isVisible: boolean;
  onChange: (isVisible: boolean) => void;
}

export function PasswordVisibilityButton({
  isVisible,
  onChange,
}: PasswordVisibilityButtonProps): ReactElement {
  return (
    <Button
      variant="text"
      isCompact
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={isVisible ? 'Hide what I type' : 'Show what I type'}
      onPress={() => onChange(!isVisible)}
    />
  );
}
