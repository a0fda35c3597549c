import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDisplay } from '@/hooks/useDisplay';
import { colors, MAX_CONTENT_WIDTH, spacing } from '@/theme/tokens';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';
import TextScaleLimit from './TextScaleLimit';

/**
 * The frame of every screen: safe area, content width, a scrolling body and a fixed footer.
 * @param {Function} [props.onBack] Shows the standard header: back button, `title`, `headerAction`.
 * @param {React.ReactNode} [props.header] A custom header instead.
 * @param {boolean} [props.isScrollable] When false, the children fill the body and scroll themselves.
 * @param {boolean} [props.isWide] Lets an adult's table use a tablet's whole width.
 */
export default function Screen({
  title,
  onBack,
  headerAction,
  header,
  footer,
  isScrollable = true,
  isWide = false,
  scrollRef,
  children,
}) {
  const insets = useSafeAreaInsets();
  const { isNarrow, isShort } = useDisplay();
  const safeAreaStyle = {
    paddingTop: insets.top + spacing.small,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const columnStyle = [styles.column, !isWide && styles.limitedColumn];
  // Large text leaves no room beside the buttons, so the title then scrolls with the body.
  const isTitleInBody = isNarrow && isScrollable;
  const titleText = title && (
    <AppText variant="heading" role="heading">
      {title}
    </AppText>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.fill, safeAreaStyle]}>
        {onBack && (
          <Row style={[columnStyle, styles.header]}>
            <IconButton icon="arrow-back" label="Back" onPress={onBack} />
            <View style={styles.fill}>
              <TextScaleLimit>{!isTitleInBody && titleText}</TextScaleLimit>
            </View>
            {headerAction}
          </Row>
        )}
        {header && <View style={[columnStyle, styles.header]}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            persistentScrollbar
            contentContainerStyle={[columnStyle, styles.body]}
          >
            {isTitleInBody && titleText}
            {children}
          </ScrollView>
        ) : (
          <View style={[columnStyle, styles.body, styles.fill]}>{children}</View>
        )}
        {footer && (
          <View style={[columnStyle, styles.footer, isShort && styles.dividedFooter]}>
            <TextScaleLimit>{footer}</TextScaleLimit>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.large },
  limitedColumn: { maxWidth: MAX_CONTENT_WIDTH + 2 * spacing.large },
  header: { gap: spacing.medium, paddingBottom: spacing.small },
  body: { gap: spacing.medium, paddingTop: spacing.tiny, paddingBottom: spacing.medium },
  footer: { gap: spacing.small, paddingTop: spacing.small, paddingBottom: spacing.medium },
  // Shows that the body, which rarely fits a short screen, scrolls on behind the footer.
  dividedFooter: { borderTopWidth: 2, borderColor: colors.layer4 },
});
