import { type ReactNode, useState } from 'react';
import {
  OptionDialog,
  type OptionListProps,
} from '../../components/dialog/OptionDialog';
import type { IconName } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';

interface ChoiceSettingProps<
  Value extends string,
> extends OptionListProps<Value> {
  icon: IconName;
  title: string;
}

/** A row that shows the selected option and opens the choice. */
export function ChoiceSetting<Value extends string>({
  icon,
  title,
  ...listProps
}: ChoiceSettingProps<Value>): ReactNode {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const selectedOption = listProps.options.find(
    option => option.value === listProps.selectedValue,
  );

  return (
    <>
      <ListCard
        icon={icon}
        title={title}
        subtitle={selectedOption?.label}
        onPress={() => setIsDialogVisible(true)}
      />
      <OptionDialog
        {...listProps}
        isVisible={isDialogVisible}
        title={title}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
