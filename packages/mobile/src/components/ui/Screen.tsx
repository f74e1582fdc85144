import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/metrics';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends Omit<ScreenHeaderProps, 'onBack'> {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** A scrolling page of grouped lists under a header. */
export function Screen({
  children,
  footer,
  ...headerProps
}: ScreenProps): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so that padding slides under it.
      keyboardVerticalOffset={spacing.sm - paddingBottom}
      style={styles.screen}
    >
      <ScreenHeader onBack={() => navigation.goBack()} {...headerProps} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        style={[styles.scrollView, isScrolled && styles.scrolled]}
        contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
      >
        {children}
      </ScrollView>
      {footer && (
        <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollView: { borderTopWidth: 1, borderTopColor: 'transparent' },
  scrolled: { borderTopColor: colors.border },
  content: {
    gap: spacing.xl,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
