import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { clearPendingLink, usePendingLinkStore } from '../store/pendingLinkStore';
import { parseLink } from './parseLink';

/** Opens each deep link directly above the tabs. The calling screen must stay mounted while a user is signed in. */
export function usePendingLink(): void {
  const navigation = useNavigation();
  const url = usePendingLinkStore((state) => state.url);
  useEffect(() => {
    if (url === null) return;
    clearPendingLink();
    const target = parseLink(url);
    if (!target) return;
    navigation.dispatch(StackActions.popTo('Tabs', { screen: target.tab }));
    if (target.screen) navigation.dispatch(StackActions.push(target.screen.name, target.screen.params));
  }, [navigation, url]);
}
