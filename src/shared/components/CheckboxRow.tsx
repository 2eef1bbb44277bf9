import type {ReactElement} from 'react';
import {Icon} from './Icon';
import {ListRow, type ListRowProps} from './ListRow';

interface CheckboxRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({isChecked, onChange, ...rowProps}: CheckboxRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      trailing={
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          tone={isChecked ? 'primary' : 'neutral'}
          size={30}
        />
      }
      onPress={() => onChange(!isChecked)}
    />
  );
}
