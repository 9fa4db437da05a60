import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/ToastHost';
import { useAccount } from '../../hooks/useAccount';
import type { Door } from '../../services/endpoints/doorsApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { doorPinToggled, selectPinnedDoors } from '../../store/userDataSlice';

export function PinButton({ door }: { door: Door }): ReactNode {
  const { id: doorId, kind, name } = door;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const userId = useAccount().user.id;
  const isPinned = useAppSelector(state =>
    Boolean(selectPinnedDoors(state)?.[doorId]),
  );

  return (
    <IconButton
      icon={isPinned ? 'pin' : 'pin-outline'}
      label={t(isPinned ? 'access.unpin' : 'access.pin', { name })}
      onPress={() => {
        dispatch(doorPinToggled({ userId, doorId, kind }));
        showToast('success', t(isPinned ? 'access.unpinned' : 'access.pinned'));
      }}
    />
  );
}
