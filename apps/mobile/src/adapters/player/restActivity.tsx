import { Button, HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  buttonStyle,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  monospacedDigit,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactNode } from 'react';

import type { RestButtonId, RestCountdown } from '../../services/PlayerServices';

export interface RestActivityProps extends RestCountdown {
  colors: Record<'surface' | 'training' | 'textPrimary' | 'textSecondary', string>;
}

/**
 * The widget extension evaluates this function on its own. It can use its arguments and the
 * SwiftUI imports, but nothing else from the app or from this file.
 */
export function renderRestActivity(
  props: RestActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const { colors } = props;
  const interval = { lower: new Date(props.startedAtMs), upper: new Date(props.endsAtMs) };

  function renderLabel(label: string, size: number, color: string): ReactNode {
    const modifiers = [font({ size, weight: 'semibold' }), foregroundStyle(color), lineLimit(1)];
    return <Text modifiers={modifiers}>{label}</Text>;
  }

  // A timer text takes all the width that it is offered.
  function renderCountdown(size: number): ReactNode {
    const modifiers = [
      font({ size, weight: 'bold' }),
      monospacedDigit(),
      foregroundStyle(colors.textPrimary),
      frame({ maxWidth: size * 3, alignment: 'leading' }),
    ];
    return <Text timerInterval={interval} countsDown modifiers={modifiers} />;
  }

  function renderButton(id: RestButtonId, color: string): ReactNode {
    return (
      <Button target={id} modifiers={[buttonStyle('bordered'), tint(color)]}>
        <HStack>
          <Spacer />
          {renderLabel(props.buttonLabels[id], 15, color)}
          <Spacer />
        </HStack>
      </Button>
    );
  }

  const icon = <Image systemName="timer" color={colors.training} />;
  const content = (
    <VStack spacing={8}>
      <HStack alignment="bottom">
        <VStack alignment="leading" spacing={0}>
          {renderLabel(environment.isStale ? 'Rest is over' : 'Rest', 13, colors.training)}
          {renderCountdown(34)}
        </VStack>
        <Spacer />
        <VStack alignment="trailing" spacing={2}>
          {renderLabel(props.nextSetTitle, 13, colors.textSecondary)}
          {renderLabel(props.nextSetTarget, 19, colors.textPrimary)}
        </VStack>
      </HStack>
      <ProgressView
        timerInterval={interval}
        countsDown
        modifiers={[labelsHidden(), tint(colors.training)]}
      />
      <HStack spacing={8}>
        {renderButton('shorten', colors.textPrimary)}
        {renderButton('extend', colors.textPrimary)}
        {renderButton('skip', colors.training)}
      </HStack>
    </VStack>
  );

  return {
    banner: (
      <VStack modifiers={[padding({ all: 14 }), activityBackgroundTint(colors.surface)]}>
        {content}
      </VStack>
    ),
    compactLeading: icon,
    compactTrailing: renderCountdown(15),
    minimal: icon,
    expandedBottom: content,
  };
}
