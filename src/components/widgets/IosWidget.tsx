import { Capsule, HStack, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  privacySensitive,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { ColorScheme, Colors } from '../../utils/colors';
import type { JobContent, MessageContent, ShortcutsContent, WidgetContent } from '../../utils/widgets/widgetSnapshot';

/** Both are absent while WidgetKit draws its placeholder. */
export interface IosWidgetProps {
  content?: WidgetContent;
  palettes?: Record<ColorScheme, Colors>;
}

/**
 * The 'widget' directive compiles this function to a string that runs in the widget extension. There it can reach
 * only its arguments and the exports of @expo/ui: no other import, no module constant and no Babel helper.
 */
export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment): JSX.Element {
  'widget';
  const content = props.content;
  if (!content || !props.palettes) {
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Depthmark</Text>;
  }
  const colors = props.palettes[environment.colorScheme === 'dark' ? 'dark' : 'light'];

  function renderText(
    text: string,
    size: number,
    weight: 'regular' | 'semibold' | 'bold',
    color: string,
    maxLines: number,
  ): JSX.Element {
    return (
      <Text
        modifiers={[
          font({ size, weight }),
          foregroundStyle(color),
          lineLimit(maxLines),
          minimumScaleFactor(size > 20 ? 0.5 : 0.9),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderMessage(message: MessageContent): JSX.Element {
    return (
      <VStack alignment="leading" spacing={4}>
        {renderText('Depthmark', 13, 'semibold', colors.accentText, 1)}
        <Spacer />
        {renderText(message.title, 17, 'semibold', colors.text, 1)}
        {renderText(message.body, 13, 'regular', colors.secondaryText, 3)}
      </VStack>
    );
  }

  function renderJob(job: JobContent): JSX.Element {
    const hasRows = environment.widgetFamily !== 'systemSmall' && job.rows.length > 0;
    return (
      <HStack alignment="bottom" spacing={16} modifiers={[privacySensitive()]}>
        <VStack alignment="leading" spacing={2} modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}>
          {renderText('Current job', 13, 'regular', colors.secondaryText, 1)}
          {renderText(job.name, 16, 'semibold', colors.text, 2)}
          <Spacer minLength={0} />
          {renderText(job.total, 28, 'bold', colors.accentText, 1)}
          {renderText(job.summary, 12, 'regular', colors.secondaryText, 2)}
        </VStack>
        {hasRows && (
          <VStack alignment="leading" spacing={8} modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}>
            {job.rows.map((row, index) => (
              <VStack key={index} alignment="leading" spacing={0}>
                {renderText(row.label, 12, 'regular', colors.secondaryText, 1)}
                {renderText(row.amount, 14, 'semibold', colors.text, 1)}
              </VStack>
            ))}
          </VStack>
        )}
      </HStack>
    );
  }

  function renderShortcuts(shortcuts: ShortcutsContent): JSX.Element {
    // A tinted home screen draws every opaque color as white, so the tile is the text color at 8% opacity.
    const tileColor = colors.text + '14';
    return (
      <VStack spacing={8}>
        {shortcuts.rows.map((row, index) => (
          <HStack key={index} spacing={8}>
            {row.map(shortcut => (
              <Link key={shortcut.url} destination={shortcut.url}>
                <VStack
                  alignment="leading"
                  spacing={6}
                  modifiers={[
                    padding({ horizontal: 12 }),
                    frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
                    background(tileColor),
                    cornerRadius(12),
                  ]}
                >
                  <Capsule modifiers={[foregroundStyle(colors[shortcut.color]), frame({ width: 28, height: 6 })]} />
                  {renderText(shortcut.label, 15, 'semibold', colors.text, 1)}
                </VStack>
              </Link>
            ))}
          </HStack>
        ))}
      </VStack>
    );
  }

  return (
    <VStack
      modifiers={[
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' }),
        containerBackground(colors.surface, 'widget'),
        widgetURL(content.url),
      ]}
    >
      {content.kind === 'message' && renderMessage(content)}
      {content.kind === 'job' && renderJob(content)}
      {content.kind === 'shortcuts' && renderShortcuts(content)}
    </VStack>
  );
}
