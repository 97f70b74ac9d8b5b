import { useQuery } from '@tanstack/react-query';

import { useAccountServices } from '../context/AccountProvider';

/** A query of 'restore', 'shop', 'rates' or 'complete'. It works outside any screen. */
export const useSetupStep = () =>
  useQuery({
    queryKey: ['database', 'setupStep'],
    queryFn: useAccountServices().shopService.getSetupStep,
  });
