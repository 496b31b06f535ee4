import { useLocalSearchParams } from 'expo-router';

/** Returns one route parameter. A link that repeats the parameter gives its first value. */
export function useRouteParameter(name: string): string | undefined {
  const value = useLocalSearchParams()[name];
  return (Array.isArray(value) ? value[0] : value) || undefined;
}
