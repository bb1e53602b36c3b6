import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { BrandMark } from '../../components/common/BrandMark';
import { DisclaimerPoints } from '../../components/common/DisclaimerPoints';
import { FooterActions } from '../../components/common/FooterActions';
import { Notice } from '../../components/common/Notice';
import { CONTENT_VERSION } from '../../content';
import { useIsShortWindow } from '../../shared/hooks/useWindowLayout';
import {
  disclaimerAccepted,
  selectHasAcceptedAnyVersion,
} from '../../shared/redux/disclaimerSlice';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { layoutStyles } from '../../styles/layout';
import { spacing } from '../../styles/spacing';
import { createThemedStyles, useColors } from '../../styles/theme';

export const DisclaimerScreen = () => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isContentUpdate = useAppSelector(selectHasAcceptedAnyVersion);
  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Banner />
      <SafeAreaView
        edges={['left', 'right', 'bottom']}
        style={layoutStyles.fill}
      >
        <ScrollView
          tabIndex={0}
          contentContainerStyle={[layoutStyles.column, styles.body]}
        >
          {isContentUpdate && (
            <Notice
              tone="primary"
              icon="update"
              message={`The checklists were updated to version ${CONTENT_VERSION}. Your checks and numbers are kept.`}
            />
          )}
          <DisclaimerPoints />
        </ScrollView>
        <FooterActions>
          <AppButton
            label="I am a licensed healthcare provider and understand"
            isLarge
            onPress={() => dispatch(disclaimerAccepted())}
          />
        </FooterActions>
      </SafeAreaView>
    </View>
  );
};

const Banner = () => {
  const styles = useStyles();
  const colors = useColors();
  const isCompact = useIsShortWindow();
  return (
    <View>
      <Svg
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
        aria-hidden
      >
        <Defs>
          <LinearGradient id="banner" x1="0" y1="0" x2="0.6" y2="1">
            <Stop offset="0" stopColor={colors.brand} />
            <Stop offset="1" stopColor={colors.brandDark} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#banner)" />
      </Svg>
      <SafeAreaView edges={['top', 'left', 'right']}>
        <View
          style={[
            layoutStyles.column,
            isCompact ? styles.compactBanner : styles.banner,
          ]}
        >
          <BrandMark size={isCompact ? 40 : 64} isInverted />
          <AppText
            role="heading"
            variant={isCompact ? 'headline' : 'display'}
            color="onBrand"
            isInBar
          >
            OB Steady
          </AppText>
          {!isCompact && (
            <AppText color="onBrand" isInBar>
              Obstetric emergency checklists and your unit’s numbers, with or
              without signal.
            </AppText>
          )}
        </View>
      </SafeAreaView>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  banner: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  compactBanner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xl,
  },
  body: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: 20 },
}));
