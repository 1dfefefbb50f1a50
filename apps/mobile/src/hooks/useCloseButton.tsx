import X from 'lucide-react-native/icons/x';
import { useLayoutEffect } from 'react';

import { HeaderButton } from '../components/HeaderButton';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Puts a close button in a modal screen's header. */
export function useCloseButton(isModal = true): void {
  const navigation = useAppNavigation();
  useLayoutEffect(() => {
    if (!isModal) return;
    navigation.setOptions({
      headerLeft: () => (
        <HeaderButton
          label="Close"
          icon={X}
          isIconOnly
          color="secondaryText"
          onPress={() => navigation.goBack()}
        />
      ),
    });
  }, [isModal, navigation]);
}
