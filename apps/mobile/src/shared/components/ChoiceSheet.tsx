import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '../design';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { ModalSheet } from './ModalSheet';

export interface Choice<Value extends string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface ChoiceSheetProps<Value extends string> {
  isVisible: boolean;
  title: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onDismiss: () => void;
}

/** Picks one value from a list, then dismisses itself. */
export function ChoiceSheet<Value extends string>({
  isVisible,
  title,
  choices,
  selectedValue,
  onSelect,
  onDismiss,
}: ChoiceSheetProps<Value>): ReactNode {
  return (
    <ModalSheet isVisible={isVisible} title={title} onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={title}>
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
              onPress={() => {
                onDismiss();
                onSelect(value);
              }}
            />
          );
        })}
      </View>
    </ModalSheet>
  );
}
