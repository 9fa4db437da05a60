import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Layout';
import type { ColorName } from '../../theme/colors';
import type { Availability } from './programmeTiming';

const APPEARANCES: Record<Availability | 'playing', [IconName, ColorName]> = {
  playing: ['equalizer', 'text'],
  onAir: ['access-point', 'error'],
  recorded: ['play-circle-outline', 'primary'],
  upcoming: ['clock-outline', 'muted'],
  expired: ['cancel', 'muted'],
};

export function AvailabilityLabel({
  status,
}: {
  status: keyof typeof APPEARANCES;
}): ReactNode {
  const { t } = useTranslation();
  const [icon, color] = APPEARANCES[status];
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} color={color} />
      <AppText variant="chip" color={color}>
        {t(`tv.availability.${status}`)}
      </AppText>
    </Row>
  );
}
