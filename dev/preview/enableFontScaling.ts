import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { subscribeToStandInEvent } from './standInEvents';

/** What `forwardRef` returns. React Native for Web defines `Text` and `TextInput` with it. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

const fontScaleStore = createStore(() => ({ fontScale: 1 }));

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (fontScale === 1 || props.allowFontScaling === false) return props;
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    ...(fontSize && { fontSize: fontSize * multiplier }),
    ...(lineHeight && { lineHeight: lineHeight * multiplier }),
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Stands in for a phone's text size setting, which React Native for Web lacks. The event
 * `stand-in:fontScale` sets it. Call this before the first render.
 */
export function enableFontScaling(): void {
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const renderUnscaled = component.render;
    component.render = function ScaledText(props, ref) {
      return renderUnscaled(scaleTextProps(props, useStore(fontScaleStore).fontScale), ref);
    };
  }
  Dimensions.addEventListener('change', () => {
    Object.assign(Dimensions.get('window'), fontScaleStore.getState());
  });
  subscribeToStandInEvent<number>('fontScale', (fontScale) => {
    fontScaleStore.setState({ fontScale });
    visualViewport?.dispatchEvent(new Event('resize'));
  });
}
