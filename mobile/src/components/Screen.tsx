import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, memo, useContext, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenFocusReturn } from '../hooks/useFocusReturn';
import { useWideScreen } from '../hooks/useWideScreen';
import { keepFocus } from '../services/keyboardFocus';
import { themedStyles } from '../theme/themedStyles';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollingBody } from './ScrollingBody';
import { useToastClearance } from './toasts';
import { CompactText } from './Txt';

/** What every screen shows under its header, such as the offline banner. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenProps extends ScreenHeaderProps {
  /** Stays under the header while the body scrolls. */
  banner?: ReactNode;
  /** The main action. It stays within thumb reach, above the keyboard. */
  footer?: ReactNode;
  /** Lets the body fill a wide window, where otherwise it keeps to a column. */
  wide?: boolean;
  /** False for a body that scrolls by itself, such as a CardList. It gets no gutters. */
  scroll?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  /** A tap outside the input does not blur it, which a handheld scanner needs. */
  keepsFocus?: boolean;
  children: ReactNode;
}

/** The frame of every screen: header, banners, body and footer, clear of the system's bars. */
export const Screen = ({
  footer,
  wide = false,
  scroll = true,
  refreshControl,
  keepsFocus = false,
  children,
  ...top
}: ScreenProps) => {
  const styles = useStyles();
  const clearance = useScreenInsets();
  const column = !wide && styles.column;
  useScreenFocusReturn();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        role="main"
        onPointerDown={keepsFocus ? keepFocus : undefined}
        style={[styles.fill, clearance]}
      >
        <Top {...top} style={column} />
        {scroll ? (
          <ScrollingBody
            refreshControl={refreshControl}
            keyboardShouldPersistTaps={keepsFocus ? 'always' : 'handled'}
            style={column}
          >
            {children}
          </ScrollingBody>
        ) : (
          <View style={[styles.fill, column]}>{children}</View>
        )}
        {footer ? <Footer>{footer}</Footer> : null}
      </View>
    </KeyboardAvoidingView>
  );
};

type TopProps = ScreenHeaderProps & Pick<ScreenProps, 'banner'> & Pick<ViewProps, 'style'>;

/** Memoised, since most of a screen's changes are to its body. */
const Top = memo(function Top({ banner, style, ...header }: TopProps) {
  return (
    <View style={style}>
      <CompactText>
        <ScreenHeader {...header} />
        <Banners>
          {useContext(ScreenBannerContext)}
          {banner}
        </Banners>
      </CompactText>
    </View>
  );
});

/** They scroll once they take a third of the window, so that the body always has room. */
const Banners = ({ children }: { children: ReactNode }) => (
  <ScrollView
    alwaysBounceVertical={false}
    scrollsToTop={false}
    keyboardShouldPersistTaps="always"
    style={{ flexGrow: 0, maxHeight: useWindowDimensions().height / 3 }}
    contentContainerStyle={useStyles().banners}
  >
    {children}
    {/* Draws the gap after the last banner, and none when there is no banner. */}
    <View />
  </ScrollView>
);

const Footer = ({ children }: { children: ReactNode }) => {
  const styles = useStyles();
  return (
    <View onLayout={useToastClearance()} style={styles.footerBar}>
      <View style={[styles.footer, styles.column]}>
        <CompactText>{children}</CompactText>
      </View>
    </View>
  );
};

/** The safe area, less the edge that the tab bar or the side rail already keeps clear. */
const useScreenInsets = () => {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const rail = useWideScreen();
  return {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: inTabs && !rail ? 0 : bottom,
    paddingLeft: inTabs && rail ? 0 : left,
  };
};

const useStyles = themedStyles(({ colors, size, space }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.column + 2 * space.lg, alignSelf: 'center' },
  banners: { gap: space.sm, paddingHorizontal: space.lg },
  footerBar: { borderTopWidth: 1, borderColor: colors.hairline },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
