import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useCircle } from '../circles/CircleContext';
import { circleOpened, selectCircles } from '../circles/circleSlice';
import { useFamilyNavigation } from '../navigation/routes';
import { useCore, useFamilySelector } from '../state/hooks';

/** Opens the Today tab of a pressed notification's circle. Call it from the `Tabs` screen. */
export function useNotificationNavigation(): void {
  const { adapters, store } = useCore();
  const navigation = useFamilyNavigation();
  const isFocused = useIsFocused();
  const currentCircleId = useCircle().id;
  const [pressedCircleId, setPressedCircleId] = useState(currentCircleId);
  const pressedCircle = useFamilySelector(selectCircles)?.find(({ id }) => id === pressedCircleId);

  useEffect(
    () =>
      adapters.localNotifications.subscribeToPresses(circleId => {
        navigation.popTo('Tabs', { screen: 'Today' });
        setPressedCircleId(circleId);
      }),
    [adapters, navigation]
  );

  // Opening another circle removes every screen, so it waits until an unsaved form has closed.
  useEffect(() => {
    if (isFocused && pressedCircle && pressedCircle.id !== currentCircleId) {
      store.dispatch(circleOpened(pressedCircle));
    }
  }, [isFocused, pressedCircle, currentCircleId, store]);
}
