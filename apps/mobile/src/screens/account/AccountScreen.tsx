import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { AppText } from '../../components/AppText';
import { ScrollScreen } from '../../components/ScrollScreen';
import { APP_VERSION } from '../../utils/appVersion';
import { AboutSection } from './AboutSection';
import { PrivacySection } from './PrivacySection';
import { ProfileCard } from './ProfileCard';
import { SessionSection } from './SessionSection';
import { TranslationSection } from './TranslationSection';
import { UsageCard } from './UsageCard';

export function AccountScreen({ footer }: { footer?: ReactNode }) {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollViewRef);

  return (
    <ScrollScreen ref={scrollViewRef}>
      <ProfileCard />
      <UsageCard />
      <TranslationSection />
      <PrivacySection />
      <AboutSection />
      <SessionSection />
      <AppText variant="secondary" isCentered>
        Tutti {APP_VERSION}
      </AppText>
      {footer}
    </ScrollScreen>
  );
}
