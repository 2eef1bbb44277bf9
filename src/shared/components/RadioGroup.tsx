import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from './Icon';
import {ListGroup} from './ListGroup';
import {ListRow, type ListRowProps} from './ListRow';

export interface RadioOption<Value> extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone'
> {
  value: Value;
}

interface RadioGroupProps<Value> {
  label: string;
  options: readonly RadioOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value extends string | number>({
  label,
  options,
  value: selectedValue,
  onChange,
}: RadioGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>
        {options.map(({value, ...rowProps}) => {
          const isSelected = value === selectedValue;
          return (
            <ListRow
              key={value}
              {...rowProps}
              role="radio"
              aria-checked={isSelected}
              trailing={
                <Icon
                  name={isSelected ? 'check-circle' : 'circle-outline'}
                  tone={isSelected ? 'primary' : 'neutral'}
                  size={28}
                />
              }
              onPress={() => onChange(value)}
            />
          );
        })}
      </ListGroup>
    </View>
  );
}
