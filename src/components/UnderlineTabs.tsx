import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface UnderlineTabsProps<Value> {
  /** For screen readers. */
  label: string;
  tabs: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A row of tabs that scrolls to the edges of the screen. */
export function UnderlineTabs<Value>({
  label,
  tabs,
  selectedValue,
  onSelect,
}: UnderlineTabsProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View
        role="tablist"
        aria-label={label}
        style={[styles.tabList, { borderColor: colors.border }]}
      >
        {tabs.map(tab => {
          const isSelected = tab.value === selectedValue;
          return (
            <Touchable
              key={String(tab.value)}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(tab.value)}
              style={[
                styles.tab,
                isSelected && { borderColor: colors.primary },
              ]}
            >
              <AppText variant="label" color={isSelected ? 'primary' : 'muted'}>
                {tab.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -GUTTER },
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
  tabList: { flexGrow: 1, flexDirection: 'row', borderBottomWidth: 1 },
  tab: {
    marginBottom: -1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
});
