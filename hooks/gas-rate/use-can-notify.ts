import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/hooks/use-services';

/** Prepares the timer's alerts once a launch, so that no permission prompt interrupts a test. */
export function useCanNotify(): boolean {
  const { timerAlerter } = useServices();
  const alertsQuery = useQuery({
    queryKey: ['timerAlerts'],
    queryFn: () => timerAlerter.prepareAlerts(),
    staleTime: 'static',
    gcTime: Infinity,
  });
  return alertsQuery.isPending || alertsQuery.data?.canNotify === true;
}
