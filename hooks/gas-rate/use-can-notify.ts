import { useQuery } from '@tanstack/react-query';
import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useServices } from '@/hooks/use-services';

/** Prepares the timer's alerts and the camera once a launch, so that no permission prompt interrupts a test. */
export function useCanNotify(): boolean {
  const { timerAlerter } = useServices();
  const [, requestCameraPermission, getCameraPermission] = useCameraPermissions({ get: false });
  const preparationQuery = useQuery({
    queryKey: ['timerAlerts', 'preparation'],
    queryFn: async () => {
      await timerAlerter.prepareAlerts();
      if ((await getCameraPermission()).status === PermissionStatus.UNDETERMINED) await requestCameraPermission();
      return true;
    },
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
