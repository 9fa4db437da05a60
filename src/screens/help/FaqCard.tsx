import type { FaqEntry } from '@domivo/domain';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { SectionCard } from '../../components/SectionCard';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../hooks/useLanguage';
import { RADIUS, SPACING } from '../../theme/metrics';

export function FaqCard({ entry }: { entry: FaqEntry }): ReactNode {
  const language = useLanguage();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <SectionCard style={styles.card}>
      <Touchable
        aria-label={entry.question[language]}
        aria-expanded={isExpanded}
        style={styles.question}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row>
          <Column isFlexible>
            <AppText variant="rowTitle">{entry.question[language]}</AppText>
          </Column>
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color="primary"
          />
        </Row>
      </Touchable>
      {isExpanded && (
        <AppText selectable style={styles.answer}>
          {entry.answer[language]}
        </AppText>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderRadius: RADIUS.md },
  question: { padding: SPACING.lg },
  answer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
