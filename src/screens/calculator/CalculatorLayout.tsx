import {
  createContext,
  memo,
  useCallback,
  useContext,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, type ScrollView, StyleSheet, useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import { FormScrollView } from '../../components/controls/FormScrollView';
import { Screen } from '../../components/controls/Screen';
import { useFocusedInput } from '../../components/fields/KeyboardToolbarContext';
import { ResultBar } from '../../components/results/ResultBar';
import { useIsTablet } from '../../context/theme/ThemeContext';
import { SPACING } from '../../context/theme/tokens';
import { useReducedMotion } from '../../context/theme/useReducedMotion';
import type { CalculatorResult } from '../../utils/calculators/evaluateCalculator';

export interface CalculatorLayoutHandle {
  scrollToResult(): void;
}

interface CalculatorContent {
  result: CalculatorResult;
  inputs: ReactNode;
  output: ReactNode;
  /** The buttons that act on a finished result. */
  actions?: ReactNode;
}

interface FrameProps {
  ref: Ref<CalculatorLayoutHandle>;
  hasEstimate: boolean;
}

/** Carries the content past the memoized `Frame`, so that a keystroke renders neither the screen nor its scroll views. */
const ContentContext = createContext<CalculatorContent | null>(null);

function useContent(): CalculatorContent {
  return useContext(ContentContext) as CalculatorContent;
}

/** On a phone, inputs above the result in one scroll view; on a tablet, two panes side by side. */
export function CalculatorLayout({ ref, ...content }: CalculatorContent & Pick<FrameProps, 'ref'>): ReactNode {
  return (
    <ContentContext value={content}>
      <Frame ref={ref} hasEstimate={content.result.kind === 'estimate'} />
    </ContentContext>
  );
}

const Frame = memo(function Frame({ ref, hasEstimate }: FrameProps): ReactNode {
  const isTablet = useIsTablet();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const outputY = useRef(0);
  const [isOutputInView, setIsOutputInView] = useState(false);

  const { height: windowHeight } = useWindowDimensions();

  const scrollToResult = useCallback(() => {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: isTablet ? 0 : outputY.current - SPACING.xs, animated: !isMotionReduced });
  }, [isTablet, isMotionReduced]);
  useImperativeHandle(ref, () => ({ scrollToResult }), [scrollToResult]);

  const trackScroll: ScrollViewProps['onScroll'] = ({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
    setIsOutputInView(contentOffset.y + layoutMeasurement.height * 0.6 >= outputY.current);

  if (isTablet) {
    const footer = (
      <View style={styles.tabletFooter}>
        <View style={styles.pane}>
          <TabletResultBar />
        </View>
        <View style={styles.pane}>
          <Slot name="actions" />
        </View>
      </View>
    );
    return (
      <Screen isScrollable={false} isWide footer={footer}>
        <View style={styles.panes}>
          <FormScrollView style={styles.pane} contentContainerStyle={styles.paneContent}>
            <Slot name="inputs" />
          </FormScrollView>
          <FormScrollView ref={scrollRef} style={styles.pane} contentContainerStyle={styles.paneContent}>
            <Slot name="output" />
          </FormScrollView>
        </View>
      </Screen>
    );
  }
  const footer = <PhoneFooter isOutputInView={isOutputInView} onShowResult={scrollToResult} />;
  return (
    <Screen
      fillsHeight={false}
      footer={footer}
      scrollRef={scrollRef}
      scrollProps={{ onScroll: trackScroll, scrollEventThrottle: 32 }}
    >
      <Slot name="inputs" />
      <View
        // However short a result is, the screen must scroll far enough for the actions to appear.
        style={[styles.output, hasEstimate && { minHeight: windowHeight * 0.75 }]}
        onLayout={event => {
          outputY.current = event.nativeEvent.layout.y;
        }}
      >
        <Slot name="output" />
      </View>
    </Screen>
  );
});

function Slot({ name }: { name: 'inputs' | 'output' | 'actions' }): ReactNode {
  return useContent()[name];
}

function TabletResultBar(): ReactNode {
  return <ResultBar result={useContent().result} />;
}

interface PhoneFooterProps {
  isOutputInView: boolean;
  onShowResult(): void;
}

/** The live answer while the inputs are in view; the actions once the result is. */
function PhoneFooter({ isOutputInView, onShowResult }: PhoneFooterProps): ReactNode {
  const { result, actions } = useContent();
  const isTyping = useFocusedInput() !== null;
  const showsOutput = isOutputInView && !isTyping;
  return showsOutput && actions ? (
    actions
  ) : (
    <ResultBar result={result} onShowResult={showsOutput ? undefined : onShowResult} />
  );
}

const styles = StyleSheet.create({
  output: { gap: SPACING.md },
  panes: { flex: 1, flexDirection: 'row', gap: SPACING.lg },
  pane: { flex: 1 },
  paneContent: { gap: SPACING.md, paddingBottom: SPACING.lg },
  tabletFooter: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
});
