import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/hooks/use-services';

/** Prepares the timer's alerts once a launch, so that no permission prompt interrupts a test. */
export function useCanNotify(): boolean {
  const { timerAlerter } = useServices();
  const preparationQuery = useQuery({
    queryKey: ['timerAlerts', 'preparation'],
    queryFn: () => timerAlerter.prepareAlerts().then(() => true),
    staleTime: 'static',
    gcTime: Infinity,
  });
  // The engineer may come back from the phone's settings having changed it.
  const permissionQuery = useQuery({
    queryKey: ['timerAlerts', 'permission'],
    queryFn: () => timerAlerter.hasNotificationPermission(),
    enabled: preparationQuery.isFetched,
    refetchOnWindowFocus: 'always',
  });
  return permissionQuery.isPending || permissionQuery.data === true;
}
