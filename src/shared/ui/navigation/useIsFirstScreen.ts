import { useNavigationState, useRoute } from '@react-navigation/native';

/** Unlike `canGoBack`, it is right in the first render after one navigator replaces another. */
export function useIsFirstScreen(): boolean {
  const { key } = useRoute();
  return useNavigationState((state) => state.routes[0]?.key === key);
}
