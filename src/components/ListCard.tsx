import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/colors';
import { AppText } from './AppText';
import { CardButton } from './CardButton';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column, Row } from './Layout';

interface ListCardProps {
  icon: IconName;
  iconSize?: 'small' | 'medium';
  /** A picture in place of the icon. */
  thumbnail?: ReactNode;
  tone?: Tone;
  title: string;
  subtitle?: string;
  caption?: string;
  /** An amount or a chip beside the title, in place of the chevron. */
  accessory?: ReactNode;
  /** Without it, the card only informs. */
  onPress?(): void;
}

export function ListCard({
  icon,
  iconSize,
  thumbnail,
  tone,
  title,
  subtitle,
  caption,
  accessory,
  onPress,
}: ListCardProps): ReactNode {
  return (
    <CardButton onPress={onPress}>
      {thumbnail ?? <IconCircle icon={icon} size={iconSize} tone={tone} />}
      <Column isFlexible>
        <Row gap="sm" style={styles.titleRow}>
          <AppText variant="rowTitle">{title}</AppText>
          {accessory}
        </Row>
        {subtitle ? (
          <AppText color="muted" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
        {caption ? (
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
        ) : null}
      </Column>
      {onPress && !accessory && <Icon name="chevron-right" color="muted" />}
    </CardButton>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
});
