import {
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
  useSyncExternalStore,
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
import type { Estimate } from '../../utils/calculators/estimate';
import { EvaluationSubscriber, type FormEvaluation, type LiveEvaluation } from './liveEvaluation';

export interface CalculatorLayoutHandle {
  scrollToResult(): void;
}

interface CalculatorLayoutProps {
  ref: Ref<CalculatorLayoutHandle>;
  source: LiveEvaluation;
  renderInputs(evaluation: FormEvaluation): ReactNode;
  renderOutput(evaluation: FormEvaluation): ReactNode;
  /** Renders the buttons that act on a finished result. */
  renderActions(estimate: Estimate): ReactNode;
}

/** On a phone, inputs above the result in one scroll view; on a tablet, two panes side by side. */
export function CalculatorLayout({
  ref,
  source,
  renderInputs,
  renderOutput,
  renderActions,
}: CalculatorLayoutProps): ReactNode {
  const isTablet = useIsTablet();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const outputY = useRef(0);
  const [isOutputInView, setIsOutputInView] = useState(false);
  const { height: windowHeight } = useWindowDimensions();
  const hasEstimate = useSyncExternalStore(source.subscribe, () => source.getEvaluation().result.kind === 'estimate');

  const scrollToResult = useCallback(() => {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: isTablet ? 0 : outputY.current - SPACING.xs, animated: !isMotionReduced });
  }, [isTablet, isMotionReduced]);
  useImperativeHandle(ref, () => ({ scrollToResult }), [scrollToResult]);

  const trackScroll: ScrollViewProps['onScroll'] = ({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
    setIsOutputInView(contentOffset.y + layoutMeasurement.height * 0.6 >= outputY.current);

  const inputs = <EvaluationSubscriber source={source} render={renderInputs} />;
  const output = <EvaluationSubscriber source={source} render={renderOutput} />;
  if (isTablet) {
    const footer = (
      <View style={styles.tabletFooter}>
        <View style={styles.pane}>
          <EvaluationSubscriber source={source} render={({ result }) => <ResultBar result={result} />} />
        </View>
        <View style={styles.pane}>
          <EvaluationSubscriber
            source={source}
            render={({ result }) => result.kind === 'estimate' && renderActions(result)}
          />
        </View>
      </View>
    );
    return (
      <Screen isScrollable={false} isWide footer={footer}>
        <View style={styles.panes}>
          <FormScrollView style={styles.pane} contentContainerStyle={styles.paneContent}>
            {inputs}
          </FormScrollView>
          <FormScrollView ref={scrollRef} style={styles.pane} contentContainerStyle={styles.paneContent}>
            {output}
          </FormScrollView>
        </View>
      </Screen>
    );
  }
  const footer = (
    <PhoneFooter
      source={source}
      renderActions={renderActions}
      isOutputInView={isOutputInView}
      onShowResult={scrollToResult}
    />
  );
  return (
    <Screen
      fillsHeight={false}
      footer={footer}
      scrollRef={scrollRef}
      scrollProps={{ onScroll: trackScroll, scrollEventThrottle: 32 }}
    >
      {inputs}
      <View
        // However short a result is, the screen must scroll far enough for the actions to appear.
        style={[styles.output, hasEstimate && { minHeight: windowHeight * 0.75 }]}
        onLayout={event => {
          outputY.current = event.nativeEvent.layout.y;
        }}
      >
        {output}
      </View>
    </Screen>
  );
}

interface PhoneFooterProps extends Pick<CalculatorLayoutProps, 'source' | 'renderActions'> {
  isOutputInView: boolean;
  onShowResult(): void;
}

/** The live answer while the inputs are in view; the actions once the result is. */
function PhoneFooter({ source, renderActions, isOutputInView, onShowResult }: PhoneFooterProps): ReactNode {
  const { result } = useSyncExternalStore(source.subscribe, source.getEvaluation);
  const isTyping = useFocusedInput() !== null;
  const showsOutput = isOutputInView && !isTyping;
  return showsOutput && result.kind === 'estimate' ? (
    renderActions(result)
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
