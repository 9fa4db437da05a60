import type { Charge } from '@domivo/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { useFormatter } from '../../hooks/useFormatter';
import { useChargeDisplay } from './useChargeDisplay';

export const ChargeRow = memo(({ charge }: { charge: Charge }): ReactNode => {
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  const { icon, tone, title, amount, amountColor } = useChargeDisplay(charge);

  return (
    <ListCard
      icon={icon}
      tone={tone}
      title={title}
      subtitle={charge.note}
      caption={formatDateTime(charge.postedAt)}
      accessory={
        <AppText variant="rowTitle" color={amountColor}>
          {amount}
        </AppText>
      }
      onPress={() => navigation.navigate('ChargeDetail', { charge })}
    />
  );
});
