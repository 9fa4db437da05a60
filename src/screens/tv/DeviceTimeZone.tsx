import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useContract } from '../../hooks/useAccount';
import { FormatterContext } from '../../hooks/useFormatter';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../store/hooks';
import { createFormatter } from '../../utils/formatter';

/** TV is watched from anywhere, so its times are in the device's zone. */
export function DeviceTimeZone({ children }: PropsWithChildren): ReactNode {
  const contract = useContract();
  const language = useLanguage();
  const clockOffsetMs = useAppSelector(state => state.clock.offsetMs);
  const formatter = useMemo(
    () =>
      createFormatter({
        ...contract,
        language,
        isDeviceZone: true,
        getServerTime: () => Date.now() + clockOffsetMs,
      }),
    [contract, language, clockOffsetMs],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
