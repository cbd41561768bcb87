import type { CircleDetails } from '@kinbell/domain';

import { useFamilyNavigation } from '../navigation/routes';
import { useServices } from '../state/hooks';
import { circleOpened } from './circleSlice';

/** Returns a function that leaves the current screen for the tabs of `circle`. */
export function useOpenCircle(): (circle: CircleDetails) => void {
  const navigation = useFamilyNavigation();
  const { circles, store } = useServices();
  return circle => {
    navigation.popToTop();
    store.dispatch(circleOpened(circle));
    void circles.syncCircles();
  };
}
