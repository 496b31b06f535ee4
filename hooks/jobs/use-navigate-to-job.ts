import { router, useNavigation } from 'expo-router';

/** The returned function goes back to the job's screen if it is in the stack, and otherwise opens one. */
export function useNavigateToJob(): (jobId: string) => void {
  const navigation = useNavigation();

  return (jobId) => {
    const isInStack = navigation
      .getState()
      ?.routes.some(
        ({ name, params }) => name === 'jobs/[id]/index' && (params as { id?: string } | undefined)?.id === jobId,
      );
    const href = { pathname: '/jobs/[id]', params: { id: jobId } };
    if (isInStack) router.dismissTo(href);
    else router.push(href);
  };
}
