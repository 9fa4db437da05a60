import type { StaffSession } from '@domivo/domain';
import { useGetIdentity } from 'react-admin';

export function useSession(): StaffSession | undefined {
  return useGetIdentity().identity as StaffSession | undefined;
}
