import { Children, isValidElement, type CSSProperties, type ReactNode } from 'react';
import { FlexWidget, TextWidget, type FlexWidgetProps, type TextWidgetProps } from 'react-native-android-widget';
import { AndroidWidget } from '../../src/components/widgets/AndroidWidget';
import type { WidgetName, WidgetSnapshot } from '../../src/utils/widgets/widgetSnapshot';

const SIZES: { name: WidgetName; width: number; height: number }[] = [
  { name: 'CurrentJob', width: 156, height: 172 },
  { name: 'CurrentJob', width: 328, height: 172 },
  { name: 'Shortcuts', width: 328, height: 172 },
];

/** The Android widget layouts, approximated in HTML, with working links. */
export function WidgetGallery({ snapshot }: { snapshot: WidgetSnapshot }): ReactNode {
  return (['dark', 'light'] as const).map(scheme => (
    <div key={scheme} style={{ display: 'flex', flexWrap: 'wrap', gap: 16 }}>
      {SIZES.map(({ name, width, height }) => (
        <div key={name + width} data-testid={`widget-${name}-${width}-${scheme}`} style={{ width, height }}>
          {convertToHtml(<AndroidWidget content={snapshot[name]} scheme={scheme} widthDp={width} />)}
        </div>
      ))}
    </div>
  ));
}

function convertToHtml(node: ReactNode): ReactNode {
  if (!isValidElement(node)) {
    return null;
  }
  if (node.type === FlexWidget) {
    return renderFlex(node.props as FlexWidgetProps);
  }
  if (node.type === TextWidget) {
    return renderText(node.props as TextWidgetProps);
  }
  return convertToHtml((node.type as (props: unknown) => ReactNode)(node.props));
}

function renderFlex({ style = {}, children, clickActionData }: FlexWidgetProps): ReactNode {
  const { width, height, flexGap, paddingHorizontal, ...sharedStyle } = style;
  const css: CSSProperties = {
    display: 'flex',
    flexDirection: 'column',
    boxSizing: 'border-box',
    width: width === 'match_parent' ? '100%' : width,
    height: height === 'match_parent' ? '100%' : height,
    gap: flexGap,
    paddingInline: paddingHorizontal,
    ...(sharedStyle as CSSProperties),
  };
  return (
    <div
      style={css}
      onClick={event => {
        if (clickActionData) {
          event.stopPropagation();
          location.assign(String(clickActionData.uri).replace('depthmark://', '/'));
        }
      }}
    >
      {Children.map(children, convertToHtml)}
    </div>
  );
}

function renderText({ text, maxLines, style }: TextWidgetProps): ReactNode {
  const clampStyle: CSSProperties = {
    display: '-webkit-box',
    WebkitBoxOrient: 'vertical',
    WebkitLineClamp: maxLines,
    overflow: 'hidden',
    flexShrink: 0,
  };
  return <div style={{ ...clampStyle, ...(style as CSSProperties) }}>{text}</div>;
}
