import type { ReactNode } from 'react';

import { ChoiceList, type ChoiceProps } from './ChoiceList';
import { ModalSheet } from './ModalSheet';

interface ChoiceSheetProps<Value extends string> extends ChoiceProps<Value> {
  isVisible: boolean;
  title: string;
  onDismiss: () => void;
}

/** Picks one value from a list, then dismisses itself. */
export function ChoiceSheet<Value extends string>({
  isVisible,
  title,
  onSelect,
  onDismiss,
  ...choiceProps
}: ChoiceSheetProps<Value>): ReactNode {
  return (
    <ModalSheet isVisible={isVisible} title={title} onDismiss={onDismiss}>
      <ChoiceList
        accessibilityLabel={title}
        onSelect={(value) => {
          onDismiss();
          onSelect(value);
        }}
        {...choiceProps}
      />
    </ModalSheet>
  );
}
