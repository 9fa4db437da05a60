import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Touchable } from '../Touchable';
import { Dialog, type DialogProps } from './Dialog';

export interface OptionListProps<Value extends string> {
  options: { value: Value; label: string; description?: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A single choice, which closes the dialog. `children` follow the options. */
export function OptionDialog<Value extends string>({
  options,
  selectedValue,
  onSelect,
  children,
  ...dialogProps
}: PropsWithChildren<DialogProps & OptionListProps<Value>>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Dialog {...dialogProps}>
      <Column role="radiogroup" aria-label={dialogProps.title} gap="sm">
        {options.map(({ value, label, description }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isSelected}
              style={[
                styles.option,
                { borderColor: colors.border },
                isSelected && {
                  borderColor: colors.primary,
                  backgroundColor: colors.primaryTint,
                },
              ]}
              onPress={() => {
                dialogProps.onClose();
                onSelect(value);
              }}
            >
              <Row>
                <Column isFlexible>
                  <AppText variant="rowTitle">{label}</AppText>
                  {description !== undefined && (
                    <AppText color="muted">{description}</AppText>
                  )}
                </Column>
                <Icon
                  name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  color={isSelected ? 'primary' : 'inputBorder'}
                />
              </Row>
            </Touchable>
          );
        })}
      </Column>
      <Column gap="xs">
        {children}
        <Button
          label={t('common.cancel')}
          variant="text"
          onPress={dialogProps.onClose}
        />
      </Column>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  option: { padding: SPACING.md, borderWidth: 1, borderRadius: RADIUS.md },
});
