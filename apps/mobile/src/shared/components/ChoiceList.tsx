import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '../design';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

export interface Choice<Value extends string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

export interface ChoiceProps<Value extends string> {
  choices: readonly Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function ChoiceList<Value extends string>({
  accessibilityLabel,
  choices,
  selectedValue,
  onSelect,
}: ChoiceProps<Value> & { accessibilityLabel: string }): ReactNode {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel}>
      {choices.map(({ value, label, description, icon }) => {
        const isSelected = value === selectedValue;
        return (
          <ListRow
            key={value}
            role="radio"
            aria-checked={isSelected}
            title={label}
            description={description}
            icon={icon}
            accessory={
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                size={24}
                color={isSelected ? 'action' : 'textMuted'}
              />
            }
            onPress={() => onSelect(value)}
          />
        );
      })}
    </View>
  );
}
