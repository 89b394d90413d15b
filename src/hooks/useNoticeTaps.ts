import {
  StackActions,
  useNavigation,
  usePreventRemoveContext,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../services';

/**
 * Opens the key of a tapped notice. Where that key is open already, it goes
 * back there, unless a form on the way holds typed text: that waits beneath.
 */
export function useNoticeTaps(): void {
  const { notifier } = useServices();
  const navigation = useNavigation();
  const { preventedRoutes } = usePreventRemoveContext();

  const openKey = useEffectEvent((keyId: string) => {
    const fromTop = [...(navigation.getState()?.routes ?? [])].reverse();
    for (const [depth, { key, name, params = {} }] of fromTop.entries()) {
      if (preventedRoutes[key]?.preventRemove) break;
      if (name === 'KeyDetail' && 'keyId' in params && params.keyId === keyId)
        return navigation.dispatch(StackActions.pop(depth));
    }
    navigation.navigate('KeyDetail', { keyId });
  });

  useEffect(() => notifier.onOpen((keyId) => openKey(keyId)), [notifier]);
}
