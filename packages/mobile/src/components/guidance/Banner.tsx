import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText, type AppTextProps } from '../ui/AppText';
import type { IconProps } from '../ui/icon';

const ICON_SIZE = 56;
/** Guidance text is large already, and the road ahead must stay visible. */
export const MAX_GUIDANCE_FONT_SCALE = 1.3;

type RenderIcon = (props: IconProps) => ReactNode;

export interface BannerFooter {
  prefix?: string;
  renderIcon: RenderIcon;
  text: string;
}

interface BannerProps {
  renderIcon: RenderIcon;
  title: string;
  text: string;
  /** A status has a longer title and text than a maneuver, in smaller type. */
  variant?: 'maneuver' | 'status';
  footer?: BannerFooter | null;
}

export function Banner({
  renderIcon,
  title,
  text,
  variant = 'status',
  footer,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isManeuver = variant === 'maneuver';
  return (
    <View style={styles.banner}>
      <View
        accessible
        role={isManeuver ? 'summary' : 'alert'}
        style={styles.main}
      >
        {renderIcon({ size: ICON_SIZE, color: colors.onBanner })}
        <View style={styles.text}>
          <BannerText variant={isManeuver ? 'display' : 'metric'} isTabular>
            {title}
          </BannerText>
          <BannerText numberOfLines={2} style={isManeuver && styles.street}>
            {text}
          </BannerText>
        </View>
      </View>
      {footer && (
        <View accessible style={styles.footer}>
          {footer.prefix && <BannerText>{footer.prefix}</BannerText>}
          {footer.renderIcon({
            size: sizes.icon.medium,
            color: colors.onBanner,
          })}
          <BannerText numberOfLines={1} style={styles.text}>
            {footer.text}
          </BannerText>
        </View>
      )}
    </View>
  );
}

function BannerText(props: AppTextProps): ReactElement {
  return (
    <AppText
      color="onBanner"
      maxFontSizeMultiplier={MAX_GUIDANCE_FONT_SCALE}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  banner: {
    borderRadius: radii.banner,
    backgroundColor: colors.banner,
    ...shadows.floating,
  },
  main: {
    minHeight: 100,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  street: { fontSize: 20, lineHeight: 26 },
  footer: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderBottomLeftRadius: radii.banner,
    borderBottomRightRadius: radii.banner,
    backgroundColor: colors.bannerSecondary,
  },
}));
