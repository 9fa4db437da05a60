import type { StoreUrls } from '@domivo/domain';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import { UpdateRequiredScreen } from '../screens/update/UpdateRequiredScreen';

/** Replaces `children` once the server has refused this version of the app. */
export function UpdateGate({ children }: PropsWithChildren): ReactNode {
  const { versionRefusals } = useRuntime();
  const [storeUrls, setStoreUrls] = useState<StoreUrls>();
  useEffect(() => versionRefusals.subscribe(setStoreUrls), [versionRefusals]);

  return storeUrls ? (
    <UpdateRequiredScreen
      storeUrls={storeUrls}
      onRetry={() => setStoreUrls(undefined)}
    />
  ) : (
    children
  );
}
