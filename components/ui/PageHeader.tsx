import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACE } from '@/constants/metrics';
import { currentStage } from '@/store/session-store';
import IconButton from './IconButton';
import Label from './Label';

interface PageHeaderProps {
  title: string;
  hasBack: boolean;
  actions?: ReactNode;
}

const FIRST_PAGES = { signedOut: '/sign-in', new: '/onboarding', member: '/' } as const;

export function goToFirstPage(): void {
  router.replace(FIRST_PAGES[currentStage()]);
}

/** A page opened from a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else goToFirstPage();
}

export default function PageHeader({ title, hasBack, actions }: PageHeaderProps): ReactNode {
  return (
    <View style={[styles.header, !hasBack && styles.inset]}>
      {hasBack && <IconButton icon="arrow-left" label="Back" onPress={goBack} />}
      <Label
        role="heading"
        size={hasBack ? 'shelf' : 'section'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Label>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.xs },
  inset: { paddingLeft: GUTTER - SPACE.xs },
  title: { flex: 1, marginHorizontal: SPACE.xs },
});
