import type { JSX } from 'react';
import { FlexWidget, TextWidget, type ClickActionProps, type HexColor } from 'react-native-android-widget';
import { FONTS, RADIUS, SPACING } from '../../context/theme/tokens';
import { COLORS, type ColorName, type ColorScheme } from '../../utils/colors';
import type { JobContent, MessageContent, ShortcutsContent, WidgetContent } from '../../utils/widgets/widgetSnapshot';

// react-native-android-widget calls these components as plain functions: no hooks, no fragments and no null result.

const WIDE_LAYOUT_MIN_WIDTH_DP = 260;

type Palette = Record<ColorName, HexColor>;

interface AndroidWidgetProps {
  content: WidgetContent;
  scheme: ColorScheme;
  widthDp: number;
}

export function AndroidWidget({ content, scheme, widthDp }: AndroidWidgetProps): JSX.Element {
  const colors = COLORS[scheme] as Palette;
  return (
    <FlexWidget
      {...createLinkProps(content.url, describeContent(content))}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: content.kind === 'shortcuts' ? SPACING.sm : SPACING.lg,
        borderRadius: 20,
        backgroundColor: colors.surface,
      }}
    >
      {content.kind === 'message' && <Message message={content} colors={colors} />}
      {content.kind === 'job' && <Job job={content} colors={colors} isWide={widthDp >= WIDE_LAYOUT_MIN_WIDTH_DP} />}
      {content.kind === 'shortcuts' && <Shortcuts shortcuts={content} colors={colors} />}
    </FlexWidget>
  );
}

/** The library draws the widget as one bitmap, so this label is all that TalkBack reads. */
function describeContent(content: WidgetContent): string {
  switch (content.kind) {
    case 'message':
      return `${content.title}. ${content.body}`;
    case 'job':
      return `Current job: ${content.name}, ${content.total}, ${content.summary}`;
    case 'shortcuts':
      return 'Depthmark calculators';
  }
}

function createLinkProps(uri: string, accessibilityLabel: string): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri }, accessibilityLabel };
}

interface LabelProps {
  text: string;
  color: HexColor;
  fontSize?: number;
  fontFamily?: string;
  maxLines?: number;
}

function Label({ text, color, fontSize = 13, fontFamily = FONTS.regular, maxLines = 1 }: LabelProps): JSX.Element {
  return <TextWidget text={text} maxLines={maxLines} truncate="END" style={{ color, fontSize, fontFamily }} />;
}

function Message({ message, colors }: { message: MessageContent; colors: Palette }): JSX.Element {
  return (
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent' }}>
      <Label text="Depthmark" color={colors.accentText} fontSize={16} fontFamily={FONTS.figure} />
      <FlexWidget style={{ flex: 1 }} />
      <Label text={message.title} color={colors.text} fontSize={16} fontFamily={FONTS.semiBold} />
      <Label text={message.body} color={colors.secondaryText} maxLines={3} />
    </FlexWidget>
  );
}

function Job({ job, colors, isWide }: { job: JobContent; colors: Palette; isWide: boolean }): JSX.Element {
  return (
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent', flexDirection: 'row' }}>
      <FlexWidget style={{ flex: 1, width: 0, height: 'match_parent' }}>
        <Label text="Current job" color={colors.secondaryText} />
        <Label text={job.name} color={colors.text} fontSize={16} fontFamily={FONTS.semiBold} maxLines={2} />
        <FlexWidget style={{ flex: 1 }} />
        <Label
          text={job.total}
          color={colors.accentText}
          fontSize={job.total.length > 9 ? 21 : 28}
          fontFamily={FONTS.figure}
        />
        <Label text={job.summary} color={colors.secondaryText} maxLines={2} />
      </FlexWidget>
      {isWide && job.rows.length > 0 && (
        <FlexWidget
          style={{
            flex: 1,
            width: 0,
            height: 'match_parent',
            marginLeft: SPACING.lg,
            paddingHorizontal: SPACING.md,
            justifyContent: 'center',
            flexGap: SPACING.xs,
            borderRadius: RADIUS.control,
            backgroundColor: colors.control,
          }}
        >
          {job.rows.map((row, index) => (
            <FlexWidget key={index} style={{ width: 'match_parent' }}>
              <Label text={row.label} color={colors.secondaryText} />
              <Label text={row.amount} color={colors.text} fontSize={14} fontFamily={FONTS.semiBold} />
            </FlexWidget>
          ))}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

function Shortcuts({ shortcuts, colors }: { shortcuts: ShortcutsContent; colors: Palette }): JSX.Element {
  return (
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent', flexGap: SPACING.sm }}>
      {shortcuts.rows.map((row, index) => (
        <FlexWidget
          key={index}
          style={{ flex: 1, width: 'match_parent', height: 0, flexDirection: 'row', flexGap: SPACING.sm }}
        >
          {row.map(({ label, color, url }) => (
            <FlexWidget
              key={url}
              {...createLinkProps(url, label)}
              style={{
                flex: 1,
                width: 0,
                height: 'match_parent',
                paddingHorizontal: SPACING.md,
                justifyContent: 'center',
                flexGap: SPACING.sm,
                borderRadius: RADIUS.control,
                backgroundColor: colors.control,
              }}
            >
              <FlexWidget style={{ width: 28, height: 6, borderRadius: 3, backgroundColor: colors[color] }} />
              <Label text={label} color={colors.text} fontSize={16} fontFamily={FONTS.semiBold} />
            </FlexWidget>
          ))}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}
